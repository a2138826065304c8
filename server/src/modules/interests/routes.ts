import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { catalogInterestSchema } from './schemas.js';
import { listCatalog } from './service.js';

export const interestsRoutes = [
  defineRoute({
    method: 'get',
    path: '/interests',
    summary: 'List the whole interest catalog',
    access: 'account',
    result: createPageSchema(catalogInterestSchema),
    handle: async ({ context }) => ({ items: await listCatalog(context), nextCursor: null }),
  }),
];

import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../validation.js';
import { accountSchema } from '../account/schemas.js';
import { personEntrySchema } from '../people/schemas.js';
import { catalogInterestSchema } from './schemas.js';
import { getInterest, listCatalog, listInterestMembers, setMembership } from './service.js';

export const interestsRoutes = [
  defineRoute({
    method: 'get',
    path: '/interests',
    summary: 'List the whole interest catalog',
    access: 'account',
    result: createPageSchema(catalogInterestSchema),
    handle: async ({ context }) => ({ items: await listCatalog(context), nextCursor: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/interests/{id}',
    summary: 'Get an interest and its member count',
    access: 'member',
    params: idParamsSchema,
    result: catalogInterestSchema,
    handle: ({ context, params }) => getInterest(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/interests/{id}/people',
    summary: "List an interest's members, most recently joined first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(personEntrySchema),
    handle: ({ context, viewer, params, query }) =>
      listInterestMembers(context, viewer.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/me/interests/{id}',
    summary: 'Join an interest',
    access: 'member',
    params: idParamsSchema,
    result: accountSchema,
    handle: ({ context, viewer, params }) => setMembership(context, viewer.id, params.id, true),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/interests/{id}',
    summary: 'Leave an interest',
    access: 'member',
    params: idParamsSchema,
    result: accountSchema,
    handle: ({ context, viewer, params }) => setMembership(context, viewer.id, params.id, false),
  }),
];

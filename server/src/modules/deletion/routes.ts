import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './service.js';

export const deletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Hide the caller's account at once, and erase its data in the background",
    access: 'token',
    handle: ({ context, viewer }) => deleteAccount(context, viewer.id),
  }),
];

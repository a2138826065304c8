import { defineRoute } from '../../http/route.js';
import { accountSchema, profileChangesSchema, profileInputSchema } from './schemas.js';
import { getAccount, saveProfile, updateProfile } from './service.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the caller's account and profile",
    access: 'account',
    result: accountSchema,
    handle: ({ context, viewer }) => getAccount(context, viewer.id),
  }),
  defineRoute({
    method: 'put',
    path: '/me/profile',
    summary: 'Finish onboarding',
    access: 'account',
    body: profileInputSchema,
    result: accountSchema,
    handle: ({ context, viewer, body }) => saveProfile(context, viewer.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/profile',
    summary: 'Change profile fields and preferences',
    access: 'member',
    body: profileChangesSchema,
    result: accountSchema,
    handle: ({ context, viewer, body }) => updateProfile(context, viewer.id, body),
  }),
];

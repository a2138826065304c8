import { defineRoute } from '../../http/route.js';
import { deviceTokenSchema } from './schemas.js';

export const pushRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/device-token',
    summary: "Register this device's APNs or FCM token until it signs out",
    access: 'account',
    body: deviceTokenSchema,
    handle: ({ context, viewer, body }) =>
      context.pushSender.register(body.token, body.platform, viewer),
  }),
];

import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { defineRoute } from '../../http/route.js';

const statusSchema = z.object({ status: z.literal('ok') });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Report that the process is running',
    access: 'visitor',
    result: statusSchema,
    handle: () => Promise.resolve({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    summary: 'Report that the process is connected to PostgreSQL and accepts sockets',
    access: 'visitor',
    result: statusSchema,
    handle: ({ context }) =>
      context.sockets.isAccepting
        ? Promise.resolve({ status: 'ok' as const })
        : Promise.reject(
            new ApiError('service_unavailable', 'The event listener is not connected.'),
          ),
  }),
];

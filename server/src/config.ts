import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(6).default(16),
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  SUPPORT_EMAIL: z.email(),
  MEDIA_DIRECTORY: z.string().min(1),
  HOST: z.string().optional(),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1_000_000).default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** The iOS bundle identifier: the APNs topic and the audience of Apple identity tokens. */
  APPLE_BUNDLE_ID: z.string().default('app.quindi'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

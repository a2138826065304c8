import { expect, it } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { parseConfig } from '../../src/config.js';

const environment = {
  ...DEV_ENVIRONMENT,
  DATABASE_URL: 'postgres://localhost/quindi',
  SMTP_URL: 'smtp://localhost',
  MEDIA_DIRECTORY: 'media',
};

it('listens on port 4000 by default', () => {
  expect(parseConfig(environment).PORT).toBe(4000);
});

it.each(Object.keys(environment))('refuses to start without %s', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});

it('refuses a short SERVER_SECRET', () => {
  expect(() => parseConfig({ ...environment, SERVER_SECRET: 'secret' })).toThrow('SERVER_SECRET');
});

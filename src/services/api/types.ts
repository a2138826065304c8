import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type Account = Schemas['Account'];
export type ServerEvent = Schemas['ServerEvent'];
export type ClientFrame = Schemas['ClientFrame'];
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

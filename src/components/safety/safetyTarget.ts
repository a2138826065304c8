import type { Schemas } from '../../services/api/types';

type Person = Schemas['Person'];

/** What the safety sheet acts on. A session partner is known only by alias. */
export type SafetyTarget =
  | { type: 'user'; person: Person; isMuted?: boolean }
  | { type: 'post' | 'message'; id: string; person: Person }
  | { type: 'session'; id: string; alias: string; isBlocked?: boolean };

export function getTargetId(target: SafetyTarget): string {
  return target.type === 'user' ? target.person.id : target.id;
}

export function getTargetName(target: SafetyTarget): string {
  return target.type === 'session' ? target.alias : target.person.name;
}

export function isTargetBlocked(target: SafetyTarget): boolean {
  return target.type === 'session' && target.isBlocked === true;
}

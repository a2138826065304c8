import { useMember } from '../../../contexts/AccountContext';
import type { Schemas } from '../../../services/api/types';

/** "Hide offensive words" covers message requests, not conversations that the user accepted. */
export function useMasksWords(thread: Schemas['Thread']): boolean {
  return useMember().profile.hidesOffensiveWords && thread.isRequest;
}

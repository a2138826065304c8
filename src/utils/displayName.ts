import { LIMITS } from '../services/api/limits.generated';
import { countCharacters } from './text';

const { displayNameMinLength, displayNameMaxLength } = LIMITS;

/** Returns the text to show beside the field, or null if `displayName` is valid. */
export function getDisplayNameError(displayName: string): string | null {
  const length = countCharacters(displayName);
  if (length < displayNameMinLength) return `Use at least ${displayNameMinLength} characters.`;
  if (length > displayNameMaxLength) return `Keep it to ${displayNameMaxLength} characters.`;
  return null;
}

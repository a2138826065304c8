import { LIMITS } from '../../services/api/limits.generated';

export const BIRTH_YEAR_LENGTH = 4;

export type AgeStatus = 'incomplete' | 'implausible' | 'underage' | 'needsConfirmation' | 'adult';

/** A year alone cannot prove the age of someone who reaches the minimum in `currentYear`. */
export function getAgeStatus(birthYearText: string, currentYear: number): AgeStatus {
  if (birthYearText.length < BIRTH_YEAR_LENGTH) return 'incomplete';
  const birthYear = Number(birthYearText);
  if (birthYear < LIMITS.earliestBirthYear || birthYear > currentYear) return 'implausible';
  const age = currentYear - birthYear;
  if (age < LIMITS.minimumAgeYears) return 'underage';
  return age === LIMITS.minimumAgeYears ? 'needsConfirmation' : 'adult';
}

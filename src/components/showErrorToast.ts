import { showToast } from '../design-system';
import { getErrorText } from '../services/api/errorMessages';

/** Tells the user why an action failed. Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorText(error) });
}

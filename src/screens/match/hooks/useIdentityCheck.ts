import { useCallback, useState } from 'react';
import { findIdentityDetails, type IdentityDetail } from '../identityCheck';

export interface IdentityWarning {
  body: string;
  details: IdentityDetail[];
  /** Closes the warning, and sends the message if `isConfirmed`. */
  settle: (isConfirmed: boolean) => void;
}

/** `confirmSend` resolves at once for ordinary text, and otherwise when `warning` is settled. */
export function useIdentityCheck(displayName: string) {
  const [warning, setWarning] = useState<IdentityWarning | null>(null);

  const confirmSend = useCallback(
    (body: string) =>
      new Promise<boolean>((resolve) => {
        const details = findIdentityDetails(body, displayName);
        if (details.length === 0) return resolve(true);
        function settle(isConfirmed: boolean): void {
          setWarning(null);
          resolve(isConfirmed);
        }
        setWarning({ body, details, settle });
      }),
    [displayName],
  );

  return { warning, confirmSend };
}

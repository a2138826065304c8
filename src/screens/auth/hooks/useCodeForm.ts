import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { showErrorToast } from '../../../components/showErrorToast';
import { showToast } from '../../../design-system';
import { hasErrorCode } from '../../../services/api/ApiError';
import { requestSignInCode, signInWithCode } from '../../../services/api/emailSignIn';
import { getErrorText } from '../../../services/api/errorMessages';
import { LIMITS } from '../../../services/api/limits.generated';
import { extractDigits } from '../../../utils/text';
import { useResendCountdown } from './useResendCountdown';

export function useCodeForm(email: string) {
  const [code, setCode] = useState('');
  const countdown = useResendCountdown();
  const verification = useMutation({ mutationFn: (code: string) => signInWithCode(email, code) });
  const resending = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: () => {
      countdown.restart();
      verification.reset();
      setCode('');
      showToast({ tone: 'success', message: 'A new code is on its way.' });
    },
    onError: showErrorToast,
  });

  function changeCode(text: string): void {
    // Digits typed or pasted after a complete code start the next attempt.
    const digits = extractDigits(text);
    const isAppended = isComplete(code) && digits.length > code.length && digits.startsWith(code);
    const nextCode = digits.slice(isAppended ? code.length : 0).slice(0, LIMITS.signInCodeLength);
    if (verification.isPending || nextCode === code) return;

    setCode(nextCode);
    if (isComplete(nextCode)) verification.mutate(nextCode);
    else verification.reset();
  }

  function submit(): void {
    if (isComplete(code) && !verification.isPending) verification.mutate(code);
  }

  const { error } = verification;
  return {
    code,
    changeCode,
    submit,
    canSubmit: isComplete(code),
    isVerifying: verification.isPending,
    // The offline banner explains an unreachable server, and clears itself.
    errorMessage: error && !hasErrorCode(error, 'unreachable') ? getErrorText(error) : null,
    resend: () => resending.mutate(),
    isResending: resending.isPending,
    secondsUntilResend: countdown.remainingSeconds,
  };
}

function isComplete(code: string): boolean {
  return code.length === LIMITS.signInCodeLength;
}

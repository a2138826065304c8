import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../../../services/api/ApiError';
import { requestSignInCode } from '../../../services/api/emailSignIn';
import { getErrorText } from '../../../services/api/errorMessages';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like you@example.com.';

export function useEmailForm(onCodeSent: (email: string) => void) {
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_, email) => onCodeSent(email),
    onError: (error, email) => {
      // The code from a moment ago is still valid.
      if (hasErrorCode(error, 'resend_too_soon')) onCodeSent(email);
      else if (hasErrorCode(error, 'invalid_input')) setErrorMessage(INVALID_EMAIL_MESSAGE);
      // The offline banner explains an unreachable server, and clears itself.
      else if (!hasErrorCode(error, 'unreachable')) setErrorMessage(getErrorText(error));
    },
  });

  function changeEmail(text: string): void {
    setEmailText(text);
    setErrorMessage(null);
  }

  function submit(): void {
    const email = emailText.trim().toLowerCase();
    const isValid = EMAIL_PATTERN.test(email);
    setErrorMessage(isValid ? null : INVALID_EMAIL_MESSAGE);
    if (isValid && !codeRequest.isPending) codeRequest.mutate(email);
  }

  return { emailText, errorMessage, isSending: codeRequest.isPending, changeEmail, submit };
}

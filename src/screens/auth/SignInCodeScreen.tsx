import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { StyleSheet } from 'react-native';
import { FormIntro } from '../../components/FormIntro';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Button,
  FormScrollView,
  Screen,
  ScreenHeader,
  sizes,
  spacing,
  Text,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { CodeInput } from './components/CodeInput';
import { useCodeForm } from './hooks/useCodeForm';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const form = useCodeForm(email);
  const isOnline = useIsOnline();

  return (
    <Screen>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <OfflineBanner message="You’re offline. Connect to sign in." />
      <FormScrollView
        contentStyle={styles.content}
        footer={
          <Button
            label="Continue"
            onPress={form.submit}
            isLoading={form.isVerifying}
            disabled={!form.canSubmit || !isOnline}
          />
        }
      >
        <FormIntro title="Check your e-mail">
          We sent a {LIMITS.signInCodeLength}-digit code to{' '}
          <Text variant="bodyStrong">{email}</Text>. It works for{' '}
          {secondsToMinutes(LIMITS.signInCodeLifetimeSeconds)} minutes.
        </FormIntro>
        <CodeInput
          code={form.code}
          onChangeText={form.changeCode}
          onSubmit={form.submit}
          errorMessage={form.errorMessage}
        />
        {form.secondsUntilResend > 0 ? (
          <Text variant="bodySmall" color="secondary" align="center" style={styles.countdown}>
            Nothing yet? Ask for a new code in {form.secondsUntilResend} s.
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="ghost"
            onPress={form.resend}
            isLoading={form.isResending}
            disabled={!isOnline}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  countdown: { minHeight: sizes.control, paddingVertical: spacing.lg },
});

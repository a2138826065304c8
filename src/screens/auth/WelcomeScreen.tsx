import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LegalLink } from '../../components/LegalLink';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Button,
  Card,
  Divider,
  Entrance,
  Orb,
  Screen,
  sizes,
  spacing,
  Text,
  TextField,
} from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { AppleSignInButton } from './components/AppleSignInButton';
import { useEmailForm } from './hooks/useEmailForm';

const ORB_HEIGHT_RATIO = 0.175;
const PITCH_MAX_WIDTH = 250;
/** Keeps the error text and the button below the e-mail field above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.control + spacing.giant + spacing.lg;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const form = useEmailForm((email) => navigation.navigate('SignInCode', { email }));
  const isOnline = useIsOnline();
  const { height, fontScale } = useWindowDimensions();

  return (
    <Screen background="gradient">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <Entrance style={styles.orb}>
            <Orb size={Math.round(height * ORB_HEIGHT_RATIO)} label="15?" hasRings={false} />
          </Entrance>
          <Entrance index={2}>
            <Text role="heading" variant="hero" style={styles.wordmark}>
              Quindi
            </Text>
          </Entrance>
          <Entrance index={4} style={{ maxWidth: PITCH_MAX_WIDTH * fontScale }}>
            <Text color="secondary" align="center">
              Fifteen minutes with someone who loves what you love.
            </Text>
          </Entrance>
        </View>

        <Entrance index={6} style={styles.form}>
          <OfflineBanner message="You’re offline. Connect to sign in." hasGutter={false} />
          <Card style={styles.form}>
            <TextField
              label="Your e-mail"
              isLabelHidden
              placeholder="Your e-mail"
              icon="mail"
              value={form.emailText}
              onChangeText={form.changeEmail}
              onSubmitEditing={form.submit}
              error={form.errorMessage}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
            />
            <Button
              label="Send me a code"
              onPress={form.submit}
              isLoading={form.isSending}
              disabled={!isOnline}
            />
            {Platform.OS === 'ios' && <Divider label="or" />}
            <AppleSignInButton disabled={!isOnline} />
          </Card>
        </Entrance>

        <View style={styles.legal}>
          <Text variant="caption" color="secondary">
            For adults {LIMITS.minimumAgeYears} and over
          </Text>
          <Separator />
          <LegalLink label="Terms" document="terms" />
          <Separator />
          <LegalLink label="Privacy" document="privacy" />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

function Separator() {
  return (
    <Text aria-hidden variant="caption" color="secondary">
      ·
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  orb: { marginBottom: spacing.xl },
  wordmark: { marginBottom: spacing.sm },
  form: { gap: spacing.md },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

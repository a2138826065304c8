import { useMutation } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { Platform, StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../../components/showErrorToast';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { radii, sizes, useTheme } from '../../../design-system';
import { signInWithApple } from '../../../services/api/appleSignIn';

const BUTTON_STYLES = {
  light: AppleAuthenticationButtonStyle.WHITE_OUTLINE,
  dark: AppleAuthenticationButtonStyle.WHITE,
};

/** Apple's own button, on iOS only. It has no disabled state, so its container provides one. */
export function AppleSignInButton({ disabled }: { disabled: boolean }) {
  const { appleSignIn } = useDeviceServices();
  const { scheme } = useTheme();
  const signingIn = useMutation({
    mutationFn: () => signInWithApple(appleSignIn),
    onError: showErrorToast,
  });
  if (Platform.OS !== 'ios') return null;

  const isDisabled = disabled || signingIn.isPending;
  return (
    <View style={isDisabled && styles.disabled}>
      <AppleAuthenticationButton
        accessibilityLabel="Sign in with Apple"
        accessibilityState={{ disabled: isDisabled }}
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={BUTTON_STYLES[scheme]}
        cornerRadius={radii.button}
        onPress={() => !isDisabled && signingIn.mutate()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.control },
  disabled: { opacity: 0.36, pointerEvents: 'none' },
});

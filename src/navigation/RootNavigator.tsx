import { useAccountGate } from '../contexts/AccountContext';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { renderAuthScreens } from '../screens/auth/routes';
import { renderSuspendedScreens } from '../screens/moderation/routes';
import { renderOnboardingScreens } from '../screens/onboarding/routes';
import { renderLegalScreens } from '../screens/settings/routes';
import { AppStack } from './AppStack';
import { MemberNavigator } from './MemberNavigator';

const SCREEN_RENDERERS = {
  signedOut: renderAuthScreens,
  onboarding: renderOnboardingScreens,
  suspended: renderSuspendedScreens,
};

/** Each account status has its own set of screens, so no other screen can be reached from it. */
export function RootNavigator() {
  const { status } = useAccountGate();
  if (status === 'loading') return <AccountLoadingScreen />;
  if (status === 'member') return <MemberNavigator />;
  return (
    <AppStack>
      {SCREEN_RENDERERS[status]()}
      {renderLegalScreens()}
    </AppStack>
  );
}

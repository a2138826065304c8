import { useMember } from '../contexts/AccountContext';
import { useRealtimeConnection } from '../hooks/useRealtimeConnection';
import { renderFeedScreens } from '../screens/feed/routes';
import { renderInboxScreens } from '../screens/inbox/routes';
import { renderInterestsScreens } from '../screens/interests/routes';
import { LiveSessionFrame, MatchListeners, renderMatchScreens } from '../screens/match/routes';
import { renderModerationScreens } from '../screens/moderation/routes';
import { renderEditInterestsScreen } from '../screens/onboarding/routes';
import { renderProfileScreens } from '../screens/profile/routes';
import { renderLegalScreens, renderSettingsScreens } from '../screens/settings/routes';
import { AppStack } from './AppStack';
import { PushListeners } from './PushListeners';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function MemberNavigator() {
  const { role } = useMember();
  useRealtimeConnection();

  // The listeners follow the stack, so that navigationRef is ready when their effects run.
  return (
    <>
      <LiveSessionFrame>
        <AppStack>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderMatchScreens()}
          {renderFeedScreens()}
          {renderInterestsScreens()}
          {renderInboxScreens()}
          {renderProfileScreens()}
          {renderEditInterestsScreen()}
          {renderSettingsScreens()}
          {renderLegalScreens()}
          {role === 'moderator' && renderModerationScreens()}
        </AppStack>
      </LiveSessionFrame>
      <MatchListeners />
      <PushListeners />
    </>
  );
}

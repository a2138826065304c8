import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { haptics, showToast } from '../../design-system';
import { useServerEvent } from '../../hooks/useServerEvent';
import { matchStatusQueryOptions } from '../../services/api/matching';
import { getSessionOptions } from '../../services/api/sessions';
import { getSessionDeadline } from '../../services/match/sessionState';
import { syncMatchState } from '../../services/match/syncMatchState';
import { useDeadlineResync } from './hooks/useDeadlineResync';
import { useTimeWarningFeedback } from './hooks/useTimeWarning';
import { isSessionOnScreen, openSession } from './sessionNavigation';

/** Follows the member's search and session on every screen. Mounted once while signed in. */
export function MatchListeners() {
  useEffect(() => syncMatchState(), []);
  const { data: status, refetch } = useQuery(matchStatusQueryOptions);
  const matchRequest = status?.matchRequest;
  useDeadlineResync(matchRequest?.state === 'searching' ? matchRequest.expiresAt : null, refetch);

  useServerEvent('match.found', haptics.success);
  useServerEvent('reveal.prompt', ({ sessionId }) =>
    notifyIfElsewhere(sessionId, 'Time’s up. Reveal your profile?'),
  );
  useServerEvent('session.revealed', ({ sessionId }) =>
    notifyIfElsewhere(sessionId, 'You both said yes!'),
  );
  useServerEvent('session.ended', ({ sessionId }) =>
    notifyIfElsewhere(sessionId, 'Your chat has ended.'),
  );

  const sessionId = status?.liveSessionId;
  return sessionId ? <LiveSessionListener key={sessionId} sessionId={sessionId} /> : null;
}

/** Opens a live session once: on a match, at launch, or when a resync finds one. */
function LiveSessionListener({ sessionId }: { sessionId: string }) {
  const { data: session, refetch } = useQuery(getSessionOptions(sessionId));
  useDeadlineResync(session ? getSessionDeadline(session) : null, refetch);
  useTimeWarningFeedback(sessionId, session?.state === 'active' ? session.endsAt : null);

  useEffect(() => {
    Keyboard.dismiss();
    openSession(sessionId);
  }, [sessionId]);

  return null;
}

function notifyIfElsewhere(sessionId: string, message: string): void {
  if (isSessionOnScreen(sessionId)) return;
  showToast({ message, action: { label: 'Open', onPress: () => openSession(sessionId) } });
}

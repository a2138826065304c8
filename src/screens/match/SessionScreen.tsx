import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { getSessionOptions } from '../../services/api/sessions';
import type { Schemas } from '../../services/api/types';
import { CardView } from './components/session/CardView';
import { ChatView } from './components/session/ChatView';
import { EndedView } from './components/session/EndedView';
import { RevealedView } from './components/session/RevealedView';
import { SessionFallback } from './components/session/SessionFallback';
import { type SessionSheet, SessionSheets } from './components/session/SessionSheets';
import { useSessionPhase } from './hooks/useSessionPhase';

/** Shows a session in each of its states. Going back leaves it running. */
export function SessionScreen({ route }: ScreenProps<'Session'>) {
  const query = useQuery(getSessionOptions(route.params.sessionId));
  if (!query.data) return <SessionFallback query={query} />;
  return <SessionContent key={query.data.id} session={query.data} />;
}

function SessionContent({ session }: { session: Schemas['Session'] }) {
  const phase = useSessionPhase(session);
  const [openSheet, setOpenSheet] = useState<SessionSheet | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const viewProps = { session, onOpenSheet: setOpenSheet };

  function renderView() {
    switch (phase) {
      case 'card':
        return <CardView {...viewProps} />;
      case 'active':
      case 'revealPending':
        return <ChatView {...viewProps} isChatOver={phase === 'revealPending'} />;
      case 'revealed':
        return (
          session.threadId !== null && (
            <RevealedView
              session={session}
              threadId={session.threadId}
              isPaused={openSheet !== null}
            />
          )
        );
      case 'ended':
        return <EndedView {...viewProps} />;
    }
  }

  // The sheets outlive each view, so a report being written survives the end of the session.
  return (
    <>
      {renderView()}
      <SessionSheets {...viewProps} openSheet={openSheet} onClose={closeSheet} />
    </>
  );
}

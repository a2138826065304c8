import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { SafetySheet } from '../../../../components/safety/SafetySheet';
import { showErrorToast } from '../../../../components/showErrorToast';
import { ConfirmSheet, type SheetAction, showToast } from '../../../../design-system';
import { leaveSession, setSessionMuted } from '../../../../services/api/sessions';
import type { Schemas } from '../../../../services/api/types';
import { isFinalState } from '../../../../services/match/sessionState';

export type SessionSheet = 'menu' | 'report' | 'leave';

export interface SessionViewProps {
  session: Schemas['Session'];
  onOpenSheet: (sheet: SessionSheet) => void;
}

interface SessionSheetsProps extends SessionViewProps {
  openSheet: SessionSheet | null;
  onClose: () => void;
}

/** The menu of a session (Mute, Leave, Report, Block) and the confirmation of Leave. */
export function SessionSheets({ session, openSheet, onOpenSheet, onClose }: SessionSheetsProps) {
  const navigation = useNavigation();
  const { id, partnerAlias, isMuted } = session;
  const isLive = !isFinalState(session.state);
  const leave = useMutation({
    mutationFn: () => leaveSession(id),
    onSuccess: onClose,
    onError: showErrorToast,
  });
  const mute = useMutation({
    mutationFn: (isMuting: boolean) => setSessionMuted(id, isMuting),
    onSuccess: (_, isMuting) =>
      showToast({ message: isMuting ? 'This chat is muted.' : 'Notifications are back on.' }),
    onError: showErrorToast,
  });

  const liveActions: SheetAction[] = [
    {
      label: 'Look around Quindi',
      description: 'The clock keeps running',
      icon: 'minimize-2',
      pastel: 'blue',
      onPress: () => navigation.goBack(),
    },
    {
      label: isMuted ? 'Unmute' : 'Mute',
      description: isMuted ? 'Get notifications from this chat' : 'No notifications from this chat',
      icon: isMuted ? 'bell' : 'bell-off',
      pastel: 'orange',
      onPress: () => mute.mutate(!isMuted),
    },
    {
      label: 'Leave',
      description: 'Ends the chat for both of you',
      icon: 'log-out',
      pastel: 'purple',
      onPress: () => onOpenSheet('leave'),
    },
  ];
  const isSafetySheetOpen = openSheet === 'menu' || openSheet === 'report';

  return (
    <>
      <SafetySheet
        target={isSafetySheetOpen ? { type: 'session', id, alias: partnerAlias } : null}
        initialStep={openSheet === 'report' ? 'report' : 'menu'}
        actions={isLive ? liveActions : []}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={openSheet === 'leave' && isLive}
        onClose={onClose}
        title="Leave this chat?"
        message={`It ends for both of you, and can’t be reopened. ${partnerAlias} only sees that the session ended.`}
        confirmLabel="Leave chat"
        cancelLabel="Stay"
        isDanger
        isLoading={leave.isPending}
        onConfirm={leave.mutate}
      />
    </>
  );
}

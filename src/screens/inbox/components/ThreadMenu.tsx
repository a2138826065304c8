import { useNavigation } from '@react-navigation/native';
import { SafetySheet } from '../../../components/safety/SafetySheet';
import { ActionSheet, type SheetAction } from '../../../design-system';
import type { ThreadSubject } from '../hooks/useThreadSubject';
import { listThreadActions } from '../threadActions';

export type ThreadMenuRequest = { step: 'menu' | 'block' } | { step: 'report'; messageId: string };

interface ThreadMenuProps {
  request: ThreadMenuRequest;
  subject: ThreadSubject;
  onOpenCommonCard: (sessionId: string) => void;
  onClose: () => void;
}

/** The conversation's options, which lead on to Report and Block. */
export function ThreadMenu({ request, subject, onOpenCommonCard, onClose }: ThreadMenuProps) {
  const navigation = useNavigation();
  const { thread, partner } = subject;
  const sessionId = thread?.sessionId;
  const actions = thread ? listThreadActions(thread, () => navigation.goBack()) : [];

  if (request.step === 'menu' && thread?.state === 'deleted') {
    return <ActionSheet isOpen title={partner.name} actions={actions} onClose={onClose} />;
  }

  const cardActions: SheetAction[] =
    sessionId && thread.state === 'open'
      ? [
          {
            label: 'Common Card',
            icon: 'disc',
            pastel: 'cyan',
            onPress: () => onOpenCommonCard(sessionId),
          },
        ]
      : [];
  return (
    <SafetySheet
      target={
        request.step === 'report'
          ? { type: 'message', id: request.messageId, person: partner }
          : { type: 'user', person: partner }
      }
      initialStep={request.step}
      actions={[...cardActions, ...actions]}
      onClose={onClose}
    />
  );
}

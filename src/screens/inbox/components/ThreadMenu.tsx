import { PersonMenuHeading } from '../../../components/PersonMenuHeading';
import { ActionSheet, type SheetAction } from '../../../design-system';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import type { ThreadSubject } from '../hooks/useThreadSubject';
import { listThreadActions } from '../threadActions';

interface ThreadMenuProps {
  subject: ThreadSubject;
  onOpenCommonCard: (sessionId: string) => void;
  onReport: () => void;
  onBlock: () => void;
  onClose: () => void;
}

export function ThreadMenu({
  subject,
  onOpenCommonCard,
  onReport,
  onBlock,
  onClose,
}: ThreadMenuProps) {
  const closeScreen = useCloseScreen();
  const { thread, partner } = subject;
  const sessionId = thread?.state === 'open' ? thread.sessionId : null;

  const actions: SheetAction[] = thread ? listThreadActions(thread, closeScreen) : [];
  if (sessionId !== null) {
    actions.unshift({
      label: 'Common Card',
      icon: 'disc',
      pastel: 'cyan',
      onPress: () => onOpenCommonCard(sessionId),
    });
  }
  // Report and Block stay after a block, which either user may have made.
  if (partner.appearance !== 'deleted') {
    actions.push(
      { label: 'Report', icon: 'flag', pastel: 'yellow', onPress: onReport },
      { label: 'Block', icon: 'slash', isDanger: true, onPress: onBlock },
    );
  }
  return (
    <ActionSheet isOpen actions={actions} onClose={onClose}>
      <PersonMenuHeading person={partner} />
    </ActionSheet>
  );
}

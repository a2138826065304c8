import { showErrorToast } from '../../components/showErrorToast';
import { type SheetAction, showToast } from '../../design-system';
import { markThreadRead, updateThread } from '../../services/api/threads';
import type { Schemas } from '../../services/api/types';
import { isUnread } from '../../services/threads/threadCache';

type Thread = Schemas['Thread'];

/** Hides `thread` until its next message, and offers to undo that. */
export async function hideThread({ id, isRequest }: Thread): Promise<void> {
  await updateThread(id, { isHidden: true });
  showToast({
    message: isRequest ? 'Request deleted' : 'Conversation hidden',
    action: {
      label: 'Undo',
      onPress: () => void updateThread(id, { isHidden: false }).catch(showErrorToast),
    },
  });
}

/** The menu rows that the inbox and the thread share. `onLeave` runs when the thread must close. */
export function listThreadActions(thread: Thread, onLeave?: () => void): SheetAction[] {
  const { id, isMuted, isRequest, lastSequence } = thread;
  const readAction: SheetAction = isUnread(thread)
    ? {
        label: 'Mark as read',
        icon: 'check',
        pastel: 'blue',
        onPress: () => void markThreadRead(id, lastSequence).catch(showErrorToast),
      }
    : {
        label: 'Mark as unread',
        icon: 'message-circle',
        pastel: 'blue',
        onPress: () => {
          // An open thread would mark itself read again.
          onLeave?.();
          updateThread(id, { isMarkedUnread: true }).catch(showErrorToast);
        },
      };
  const muteAction: SheetAction = {
    label: isMuted ? 'Unmute conversation' : 'Mute conversation',
    icon: isMuted ? 'bell' : 'bell-off',
    pastel: 'orange',
    onPress: () => void updateThread(id, { isMuted: !isMuted }).catch(showErrorToast),
  };
  const hideAction: SheetAction = {
    label: isRequest ? 'Delete request' : 'Hide conversation',
    description: isRequest ? 'They won’t be told' : 'Until the next message',
    icon: isRequest ? 'trash-2' : 'eye-off',
    pastel: 'purple',
    onPress: () => void hideThread(thread).then(onLeave, showErrorToast),
  };
  if (isRequest) return [hideAction];
  return thread.state === 'open' ? [readAction, muteAction, hideAction] : [hideAction];
}

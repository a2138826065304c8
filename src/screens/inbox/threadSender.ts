import { showErrorToast } from '../../components/showErrorToast';
import { ensureThread } from '../../services/api/threads';
import type { Schemas } from '../../services/api/types';
import type { LocalMedia } from '../../services/media/localMedia';
import { outbox } from '../../services/outbox/outbox';
import type { ThreadSubject } from './hooks/useThreadSubject';

interface ComposedMessage {
  body: string;
  media: LocalMedia[];
  replyTo: Schemas['ReplyPreview'] | null;
}

/** Each attachment is a message of its own. The first is the reply, and the last has the text. */
function enqueueMessages(threadId: string, { body, media, replyTo }: ComposedMessage): void {
  const attachments = media.length > 0 ? media : [null];
  attachments.forEach((attachment, index) =>
    outbox.enqueue({
      conversation: { threadId },
      media: attachment,
      body: index === attachments.length - 1 && body !== '' ? body : null,
      replyTo: index === 0 ? replyTo : null,
    }),
  );
}

/** Sends to `subject`. While it has no thread, `prepareThread` must succeed before `sendMessage`. */
export function createThreadSender({ thread, partner }: ThreadSubject) {
  let threadId = thread?.id;

  /** Resolves to false when the thread cannot be created, so that the composer keeps its content. */
  async function prepareThread(): Promise<boolean> {
    try {
      threadId = await ensureThread(partner.id);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  function sendMessage(message: ComposedMessage): void {
    if (threadId === undefined) throw new Error('sendMessage was called before prepareThread.');
    enqueueMessages(threadId, message);
  }

  return { sendMessage, prepareThread: thread ? undefined : prepareThread };
}

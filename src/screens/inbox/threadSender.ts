import { showErrorToast } from '../../components/showErrorToast';
import { ensureThread } from '../../services/api/threads';
import type { Schemas } from '../../services/api/types';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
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

/** Sends to `subject`, whose thread is created by the first message. */
export function createThreadSender({ thread, partner }: ThreadSubject) {
  async function resolveThreadId(): Promise<string | null> {
    try {
      return await ensureThread(partner.id);
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  async function sendMessage(message: ComposedMessage): Promise<void> {
    const threadId = thread ? thread.id : await resolveThreadId();
    if (threadId === null) deleteLocalMedia(message.media);
    else enqueueMessages(threadId, message);
  }

  return {
    sendMessage,
    /** Resolves to false when the thread cannot be created, so that the composer keeps its text. */
    prepareThread: thread ? undefined : async () => (await resolveThreadId()) !== null,
  };
}

import type { Context } from '../../src/context.js';
import { createReport } from '../../src/modules/safety/reports.js';
import { markThreadRead, openThread } from '../../src/modules/threads/service.js';
import { type Line, runRevealedSession, sendThreadLines } from './conversation-steps.js';
import {
  createPastContext,
  MINUTES_PER_DAY as DAY,
  MINUTES_PER_HOUR as HOUR,
} from './past-context.js';
import type { UserIds } from './people.js';

async function seedMatches(context: Context, { mara, theo, jun }: UserIds): Promise<void> {
  const junThreadId = await runRevealedSession(
    createPastContext(context, 5 * DAY),
    [mara, jun],
    [
      [jun, 'Important question first. Shoyu or miso?'],
      [mara, 'Miso in winter, shoyu the rest of the year'],
      [jun, 'That is the only correct answer'],
      [mara, 'Do you make your own?'],
      [jun, 'Every Sunday. My neighbours have opinions'],
      [mara, 'I would like to become a neighbour'],
      [jun, 'I’ll send proof if we both say yes'],
    ],
  );
  await sendThreadLines(createPastContext(context, 2 * DAY), junThreadId, [
    [jun, 'As promised', 'ramen'],
    [mara, 'That egg! I’m framing this'],
  ]);

  const theoThreadId = await runRevealedSession(
    createPastContext(context, DAY),
    [mara, theo],
    [
      [theo, 'Four things in common, that’s a record for me'],
      [mara, 'Same! What do you shoot with?'],
      [theo, 'A plastic point-and-shoot from a flea market. You?'],
      [mara, 'My grandad’s old rangefinder. The meter is dead so I guess every frame'],
      [theo, 'Brave, or just expensive?'],
      [mara, 'Both 😅'],
      [theo, 'I know a lab that does same-day scans, next door to very good ramen'],
      [mara, 'You can’t say that with two minutes left'],
    ],
  );
  await sendThreadLines(createPastContext(context, 23 * HOUR), theoThreadId, [
    [theo, 'Hello, Mara! Nice to have a name for you'],
    [mara, 'Hello, Theo. Now, about that lab'],
  ]);
  await sendThreadLines(createPastContext(context, 4), theoThreadId, [
    [theo, 'Dropped a roll off there this morning'],
    [theo, 'It’s the one behind the station'],
  ]);
}

async function seedThread(
  context: Context,
  ageMinutes: number,
  recipientId: string,
  lines: [Line, ...Line[]],
) {
  const pastContext = createPastContext(context, ageMinutes);
  const { id: threadId } = await openThread(pastContext, lines[0][0], recipientId);
  return { threadId, messages: await sendThreadLines(pastContext, threadId, lines) };
}

async function seedThreads(context: Context, userIds: UserIds): Promise<void> {
  const { mara, leo, priya, noor, sam, ravi, kofi } = userIds;
  const { threadId, messages } = await seedThread(context, 3 * HOUR + 5, mara, [
    [priya, 'Saw you finally sent the yellow one!'],
    [mara, 'Six weeks. I nearly cried on the mat'],
    [priya, 'Come and try the new overhang with me, then'],
    [mara, 'Deal. Saturday at the wall'],
  ]);
  await markThreadRead(context, priya, threadId, messages.length);
  await seedThread(context, HOUR + 5, noor, [
    [mara, 'Your sunrise frames are lovely. What do you listen to up there?'],
    [noor, 'No signal, so I make do with this'],
    [noor, null, 'lullaby'],
  ]);
  await seedThread(context, 4 * DAY, mara, [
    [sam, 'If you liked that one, try A Memory Called Empire'],
    [mara, 'Ordered. Thanks for the tip!'],
  ]);
  // Mara does not follow Ravi, so this thread is a message request.
  await seedThread(context, 7 * HOUR, mara, [
    [ravi, 'Hi! Loved your night shot from the bridge. Which film was that?'],
    [ravi, 'Here’s my attempt', 'lighthouse'],
  ]);
  await seedThread(context, 6 * HOUR, leo, [
    [kofi, 'Would your fridge patch fit under this?'],
    [kofi, null, 'riff'],
  ]);
}

async function seedReportedThread(context: Context, { dax, theo }: UserIds): Promise<void> {
  const { messages } = await seedThread(context, 9 * HOUR, theo, [
    [dax, 'Hey, want in on my trading group?'],
    [theo, 'No thanks, not for me'],
    [dax, 'Your photos are garbage anyway. I’ll keep messaging until you answer'],
  ]);
  await createReport(createPastContext(context, 8 * HOUR), theo, {
    targetType: 'message',
    targetId: messages.at(-1)?.id ?? '',
    reason: 'harassment',
    note: 'I said no and it turned nasty.',
  });
}

/** Mara and Leo never meet here, so that the two test logins can match each other. */
export async function seedConversations(context: Context, userIds: UserIds): Promise<void> {
  await seedMatches(context, userIds);
  await seedThreads(context, userIds);
  await seedReportedThread(context, userIds);
}

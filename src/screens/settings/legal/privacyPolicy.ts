import { LIMITS } from '../../../services/api/limits.generated';

/**
 * Every sentence describes the code. Update it with the server's `deletion`, `safety/evidence`,
 * `people/person` and `push` modules, and with the app's crash reporter.
 */
export const privacyPolicy = {
  title: 'Privacy policy',
  summary: 'No ads, no tracking, and your name stays hidden until you choose to show it.',
  sections: [
    {
      heading: 'What we store',
      paragraphs: [
        'Your e-mail address and, if you sign in with Apple, your Apple identifier and a key that lets us disconnect it. Your name, birth year, photo, bio, interests and settings, and when you accepted the terms.',
        'Your posts, messages, reactions and ice-breaker answers, who you were matched with, and who you follow, mute, block or report. We use these to run Quindi and keep it safe.',
        'We keep your IP address for a few hours to limit sign-in attempts. We never ask for your location or contacts, and we remove location and camera details from what you upload.',
      ],
    },
    {
      heading: 'What other members see',
      paragraphs: [
        'Your bio, interests, posts, followers and the people you follow. While Stay anonymous is on, they appear under your fixed handle, without your name or photo. Turning it off shows your name and photo everywhere outside timed chats, on earlier posts too.',
        'In a timed chat, the other person sees a new alias, the interests you share, what you write and answer, and when you’re typing or reconnecting. If you both reveal, you see each other’s name, photo, profile and posts from then on.',
        'No member sees your e-mail address, your birth year or when you were last online. People can still recognise you from your interests or from what you write, and they can take screenshots.',
      ],
    },
    {
      heading: 'Messages aren’t end-to-end encrypted',
      paragraphs: [
        'They are stored on our server in a form that the people who run it could read. Moderators see messages only when they are part of a report.',
      ],
    },
    {
      heading: 'What moderators see',
      paragraphs: [
        'A report holds its reason, the reporter’s note and a copy of what was reported: a post, a message with those around it, a timed chat, or a profile as the reporter saw it with the latest messages between the two of you. The copy includes both people’s messages, and unsending doesn’t remove it.',
        'Moderators also see the reported person’s public name or handle, and other reports about them. They aren’t shown the reporter’s profile, or anyone’s e-mail address or birth year. Their actions are logged.',
      ],
    },
    {
      heading: 'What a block gives away',
      paragraphs: [
        'We never tell anyone that you muted, blocked or reported them. But a block hides your profiles and posts from each other and closes your conversation, so the other person may work it out.',
        'That is also true of a block in a timed chat: someone who looks for the profile that disappeared can work out which one was behind the alias. If you’re anonymous, that gives away your handle, never your name or photo.',
      ],
    },
    {
      heading: 'How long we keep things',
      paragraphs: [
        `A timed chat without a reveal is hidden as soon as it ends. We keep its messages for ${LIMITS.recentSessionDays} days so that it can be reported, then erase them. The record that the two of you met remains. After a reveal, the chat becomes part of your conversation.`,
        'Posts and messages stay until you delete or unsend them. Their files, and uploads you never used, are erased within about a day, unless a report holds them.',
        `The copy in a report is erased once the report is resolved and ${LIMITS.evidenceDays} days old. Its reason, note and outcome remain.`,
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        'You’re signed out and hidden at once. Within 24 hours we erase your profile, posts, messages, files and follows, the reports about you, and your words in reports that you made. People you wrote to keep their own messages, and see you as “Deleted user”.',
        'What remains has no name or address attached: that conversations, matches, blocks and moderation took place, and when. If you were suspended, we keep a scrambled form of your sign-in and the reason until the suspension ends.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'The app saves your profile, feed, recent conversations, drafts and messages waiting to be sent, so that it works offline. Signing out removes them. A timed chat is never saved to your phone unless you both reveal.',
      ],
    },
    {
      heading: 'Notifications and e-mail',
      paragraphs: [
        'If you allow notifications, we store your phone’s notification address. Notifications travel through Apple or Google, and hold the sender’s name as you already see it, never a message’s text or a hidden name.',
        'We e-mail you only sign-in codes, through our mail provider.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'When the app hits an error, it may send a report to Sentry with the kind of error, where in our code it happened, and the app and system versions. A report holds no messages, names, account details, screenshots or history of what you did. Like any server, Sentry sees the IP address that it comes from.',
      ],
    },
    {
      heading: 'Questions',
      paragraphs: ['To ask about your data, use Contact support in Settings.'],
    },
  ],
};

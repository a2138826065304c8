import { LIMITS } from '../../../services/api/limits.generated';

export const communityRules = {
  title: 'Community rules',
  summary: 'There’s a real person behind every alias. Treat them like one.',
  sections: [
    {
      heading: 'Be kind',
      paragraphs: [
        'No harassment, threats or bullying, and no hate towards anyone for who they are. If someone wants to stop, stop.',
      ],
    },
    {
      heading: 'Nothing sexual',
      paragraphs: [
        'No nudity or sexual content in posts, profiles or messages, and no asking for it.',
      ],
    },
    {
      heading: 'Adults only',
      paragraphs: [
        `You must be ${LIMITS.minimumAgeYears} or older. Anything that sexualises or endangers a child is forbidden. If you think someone is underage, report them: those reports are reviewed first.`,
      ],
    },
    {
      heading: 'Respect anonymity',
      paragraphs: [
        'Don’t push anyone to reveal, try to unmask them, or share their details or messages without asking. A no needs no reason.',
      ],
    },
    {
      heading: 'Be real',
      paragraphs: [
        'No spam, scams, advertising or asking for money. Don’t pretend to be someone else, or make a new account to get around a block or a suspension.',
      ],
    },
    {
      heading: 'Do no harm',
      paragraphs: ['Nothing illegal, and nothing that encourages violence or self-harm.'],
    },
    {
      heading: 'If something feels wrong',
      paragraphs: [
        `You can leave, mute, block or report at any time, and the other person isn’t told who reported them. An anonymous chat can be reported from Recent chats for ${LIMITS.recentSessionDays} days.`,
        `Moderators can remove content, and suspend an account for ${LIMITS.suspensionDays} days or permanently. If anyone is in danger, call your local emergency number first.`,
      ],
    },
  ],
};

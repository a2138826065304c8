import { LIMITS } from '../../../services/api/limits.generated';

export const termsOfUse = {
  title: 'Terms of use',
  summary: 'By creating an account, you agree to these terms and to the community rules.',
  sections: [
    {
      heading: 'Your account',
      paragraphs: [
        `You must be ${LIMITS.minimumAgeYears} or older and give your true birth year. Your account is for you alone. Anyone who can read your e-mail can sign in as you, so keep it safe.`,
      ],
    },
    {
      heading: 'What you share',
      paragraphs: [
        'What you write, record and upload stays yours. You allow us to store it, resize it and show it to the people you share it with, and to moderators when it is reported. Share only what you have the right to share.',
      ],
    },
    {
      heading: 'No tolerance for abuse',
      paragraphs: [
        `Objectionable content and abusive behaviour have no place on Quindi. We may remove content that breaks the community rules, and suspend an account for ${LIMITS.suspensionDays} days or permanently. A suspension notice gives the reason and an address to write to if you think we got it wrong.`,
        'Don’t collect other people’s information, use the service by automated means, or interfere with how it runs.',
      ],
    },
    {
      heading: 'Meeting people',
      paragraphs: [
        'We don’t check anyone’s identity or background, and members are responsible for what they say. Take care before you share personal details or meet in person.',
      ],
    },
    {
      heading: 'The service',
      paragraphs: [
        'Quindi is provided as it is. We can’t promise that it will always be available or that you’ll find a match, and features may change. As far as the law allows, we aren’t liable for what other members do. Nothing here limits your rights as a consumer.',
      ],
    },
    {
      heading: 'Leaving',
      paragraphs: [
        'You can delete your account in Settings at any time. The privacy policy says what is erased, and when. For questions about these terms, use Contact support in Settings.',
      ],
    },
  ],
};

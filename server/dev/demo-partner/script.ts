export const DEMO_DISPLAY_NAME = 'Demo partner';
export const DEMO_BIO = 'A script on the development server, so that one person can try Quindi.';

export const SESSION_GREETING =
  "Hi! I'm the demo partner: a script on the development server, not a person. " +
  "Say anything, or skip ahead with the dev panel's clock. I'll say Yes to the reveal.";

export const THREAD_GREETING =
  'Nice to meet you properly! Still the demo partner. This thread stays, so try a photo or a reply.';

export const SESSION_REPLIES = [
  'Good to hear from you. Which of our shared interests got you first?',
  'I like that. What would you recommend to a complete beginner?',
  'Have you tried the ice-breaker? My answer shows once yours is in.',
  'Tell me more. We have until the countdown runs out.',
];

export const THREAD_REPLIES = [
  'Got it! No countdown here, so take your time.',
  'Press and hold one of my messages to react or reply.',
  "I'm only a script, but I'm a very good listener.",
];

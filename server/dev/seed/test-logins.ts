export const TEST_LOGINS = [
  {
    email: 'mara@quindi.example',
    displayName: 'Mara Okafor',
    role: 'member',
    interestSlugs: [
      'film-photography',
      'jazz',
      'bouldering',
      'ramen',
      'sci-fi-books',
      'coffee',
      'hiking',
    ],
  },
  {
    email: 'leo@quindi.example',
    displayName: 'Leo Marchetti',
    role: 'member',
    interestSlugs: ['film-photography', 'jazz', 'bouldering', 'ramen', 'synths', 'chess'],
  },
  {
    email: 'ines@quindi.example',
    displayName: 'Inês Duarte',
    role: 'moderator',
    interestSlugs: ['poetry', 'hiking', 'coffee', 'astronomy'],
  },
] as const;

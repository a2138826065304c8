/** Values for the settings that production requires an operator to choose. */
export const DEV_ENVIRONMENT = {
  SERVER_SECRET: 'development-only-secret-of-the-quindi-server',
  MAIL_FROM: 'Quindi <sign-in@quindi.example>',
  SUPPORT_EMAIL: 'support@quindi.example',
};

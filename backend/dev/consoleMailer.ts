import type { Mailer } from '../src/mail/mailer.js';

export const consoleMailer: Mailer = {
  send: async ({ recipient, subject, body }) => {
    console.log(`\nMail to ${recipient}: ${subject}\n${body.replace(/^/gm, '  ')}\n`);
  },
};

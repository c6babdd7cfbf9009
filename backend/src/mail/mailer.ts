import nodemailer from 'nodemailer';

/** Plain text only, so that users' text in a message is never interpreted. */
export type MailMessage = { recipient: string; subject: string; body: string };

export type Mailer = { send: (message: MailMessage) => Promise<void> };

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    send: async ({ recipient, subject, body }) => {
      await transport.sendMail({ from, to: { name: '', address: recipient }, subject, text: body });
    },
  };
}

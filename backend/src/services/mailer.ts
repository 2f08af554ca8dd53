import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

/** Connects per message, so the server starts while the mail server is down. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads transport options from the URL's query string.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    sendMail: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}

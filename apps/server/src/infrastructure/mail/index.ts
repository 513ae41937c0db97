import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** False when mail is only shown to whoever runs the server. */
  delivers: boolean;
  send(mail: Mail): Promise<void>;
}

// Within the app's ten seconds, so that the user hears why no mail came.
const TIMEOUTS = { connectionTimeout: 4_000, greetingTimeout: 4_000, socketTimeout: 8_000 };

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIMEOUTS });
  return {
    delivers: true,
    async send({ to, ...mail }) {
      // As an object, so that the address is never read as a list of several.
      await transport.sendMail({ ...mail, from, to: { name: '', address: to } });
    },
  };
}

export const terminalMailer: Mailer = {
  delivers: false,
  async send({ subject, text }) {
    process.stdout.write(`\n${subject}\n\n${text}\n\n`);
  },
};

import nodemailer from 'nodemailer';
import { SECOND_MS } from './clock.ts';

// Short, so that the app hears a 503 before it gives up on the request.
const TIMEOUT_MS = 5 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}

/** Connects for each message, so there is nothing to recover after an outage. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      // As an object, the address is never parsed into a list of several.
      await transport.sendMail({
        ...content,
        from,
        to: { name: '', address: to },
      });
    },
  };
}

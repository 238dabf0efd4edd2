import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in it, if any. */
  code: string | undefined;
  receivedAt: number;
}

interface MailCatcher {
  /** For SMTP_URL. */
  url: string;
  /** Oldest first. */
  inbox: CaughtMail[];
  lastCodeFor(email: string): string | undefined;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it gets and delivers nothing. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const inbox: CaughtMail[] = [];

  async function keep(message: NodeJS.ReadableStream, recipients: string[]) {
    const { subject = '', text = '' } = await PostalMime.parse(
      await buffer(message),
    );
    const code = /\b\d{6}\b/.exec(text)?.[0];
    for (const to of recipients) {
      inbox.push({ to, subject, text, code, receivedAt: Date.now() });
    }
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(message, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      keep(message, recipients).then(() => done(), done);
    },
  });
  // A sender that hangs up midway is no reason to end the process.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    lastCodeFor: email => inbox.findLast(mail => mail.to === email)?.code,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}

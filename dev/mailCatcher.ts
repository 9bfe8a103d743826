import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = Email & { recipients: string[] };

export interface MailCatcher {
  url: string;
  /** While true, every delivery fails. */
  isRejecting: boolean;
  listMails(recipient: string): CaughtMail[];
  getLatestCode(recipient: string): string;
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps mail in memory. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_, callback) => callback(catcher.isRejecting ? new Error('Connection rejected') : undefined),
    async onData(stream, { envelope }, callback) {
      const mail = {
        ...(await PostalMime.parse(await buffer(stream))),
        recipients: envelope.rcptTo.map(({ address }) => address),
      };
      mails.push(mail);
      onMail?.(mail);
      callback();
    },
  });
  // A client that disconnects mid-session must not crash the process.
  server.on('error', () => undefined);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const catcher: MailCatcher = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    isRejecting: false,
    listMails: (recipient) => mails.filter(({ recipients }) => recipients.includes(recipient)),
    getLatestCode(recipient) {
      const code = catcher
        .listMails(recipient)
        .at(-1)
        ?.text?.match(/: (\d{6})\b/)?.[1];
      if (!code) throw new Error(`The latest mail to ${recipient} contains no code`);
      return code;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return catcher;
}

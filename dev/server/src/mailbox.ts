import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  at: Date;
}

export interface Mailbox {
  smtpUrl: string;
  /** The oldest first. */
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent and delivers none of it. */
export async function openMailbox(port = 0): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, at: new Date() })),
        );
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mailbox: ${error.message}`));

  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}

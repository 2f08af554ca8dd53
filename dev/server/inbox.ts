import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import PostalMime from 'postal-mime';
import { buffer as readBuffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: ReceivedMail[];
  close: () => Promise<void>;
}

/** A local SMTP server that keeps messages in memory. Port 0 picks a free port. */
export async function startInbox(port: number): Promise<Inbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      readBuffer(stream)
        .then((content) => PostalMime.parse(content))
        .then(({ subject = '', text = '' }) => {
          messages.unshift({
            to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
            subject,
            text,
          });
          callback();
        }, callback);
    },
  });
  // A client that disconnects abruptly emits an error, which must not end the process.
  smtpServer.on('error', () => undefined);
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

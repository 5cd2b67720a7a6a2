import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The headers and the body, as sent. */
  source: string;
}

export interface SmtpSink {
  url: string;
  closeServer: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It delivers nothing. */
export async function startSmtpSink(onMail: (mail: ReceivedMail) => void): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acceptMail) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      onMail({ recipients, source: await text(stream) });
      acceptMail();
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  // address() returns a string only for a Unix socket.
  const { port } = server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    closeServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../server/src/platform/mailer';

/** Starts an SMTP server on `port` that appends to `mails`, and returns a function that stops it. */
export async function startSmtpServer(port: number, mails: Mail[]) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, callback) {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream),
      );
      mails.push({ to: envelope.rcptTo[0]!.address, subject, text });
      callback();
    },
  });
  // A killed server process resets its connection.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return () => new Promise<void>(resolve => server.close(resolve));
}

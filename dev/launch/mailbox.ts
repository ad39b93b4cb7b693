import express, { type Express } from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { DevMail } from '../page/page-api';

const MAILS_KEPT = 50;

export interface Mailbox {
  smtpUrl: string;
  routes: Express;
}

/** An SMTP server that delivers nothing, and keeps the latest mails for the dev page. */
export async function startMailbox(): Promise<Mailbox> {
  let mails: DevMail[] = [];
  const listener = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const mail = { id: randomUUID(), to, subject, text };
          mails = [mail, ...mails].slice(0, MAILS_KEPT);
          done();
        }, done);
    },
  })
    .on('error', error => console.error(`Mailbox: ${error.message}`))
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    routes: express()
      .get('/', (_request, response) => response.json(mails))
      .delete('/:id', (request, response) => {
        mails = mails.filter(({ id }) => id !== request.params.id);
        response.sendStatus(204);
      }),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Accepts each mail once `beforeAccept` resolves, and refuses it if that rejects. */
export async function startSmtpListener(beforeAccept: () => unknown = () => undefined) {
  const mails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then((mail) => mails.push(mail))
        .then(beforeAccept)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const close = () => new Promise<void>((resolve) => smtpServer.close(resolve));
  onTestFinished(close);
  return { mails, close, url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

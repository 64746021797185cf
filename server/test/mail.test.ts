import { expect, vi } from 'vitest';
import { createSmtpMailer } from '../src/services/smtpMailer.js';
import { createTestEmail } from './support/fixtures.js';
import { startSmtpListener } from './support/smtpListener.js';
import { it } from './support/testServer.js';

const SENDER = 'login@example.com';

function refuseMail() {
  return Promise.reject(new Error('Mailbox unavailable'));
}

it.for([
  ['en', 'Your Dogear code'],
  ['de', 'Dein Dogear-Code'],
  ['es', 'Tu código de Dogear'],
  ['fr', 'Ton code Dogear'],
  ['it', 'Il tuo codice Dogear'],
  ['pl', 'Twój kod do Dogear'],
  ['pt', 'Seu código do Dogear'],
])(
  'delivers a working login code by SMTP in %s',
  async ([locale, expectedTitle], { startServer }) => {
    const { url, mails } = await startSmtpListener();
    const server = await startServer({ mailer: createSmtpMailer(url, SENDER) });
    const email = createTestEmail();

    await server.requestCode(email, locale).expect(204);

    const [code] = mails[0].text.match(/\d{6}/);
    expect(mails).toMatchObject([
      {
        from: { text: SENDER },
        to: { text: email },
        subject: `${code} · ${expectedTitle}`,
        html: expect.stringContaining(code),
      },
    ]);
    await server.verifyCode(email, code).expect(200);
  },
);

it('returns mail_unavailable for a refused mail', async ({ startServer }) => {
  const { url } = await startSmtpListener(refuseMail);
  const server = await startServer({ mailer: createSmtpMailer(url, SENDER) });

  const response = await server.requestCode(createTestEmail()).expect(503);

  expect(response.body.error.code).toBe('mail_unavailable');
});

it('does not count a refused mail towards the send limits', async ({ startServer }) => {
  const { url } = await startSmtpListener(refuseMail);
  const server = await startServer({ mailer: createSmtpMailer(url, SENDER) });
  const email = createTestEmail();

  await server.requestCode(email).expect(503);

  const state = await server.repositories.loginStates.lockByEmail(email);
  expect(state).toMatchObject({ hourlySendCount: 0, dailySendCount: 0 });
});

it('returns mail_unavailable while the SMTP server is down', async ({ startServer }) => {
  const { url, close } = await startSmtpListener();
  const server = await startServer({ mailer: createSmtpMailer(url, SENDER) });
  await close();

  const response = await server.requestCode(createTestEmail()).expect(503);

  expect(response.body.error.code).toBe('mail_unavailable');
});

it('keeps the delivered code valid when the next mail is refused', async ({ startServer }) => {
  const beforeAccept = vi.fn();
  const { url, mails } = await startSmtpListener(beforeAccept);
  const server = await startServer({ mailer: createSmtpMailer(url, SENDER) });
  const email = createTestEmail();
  await server.requestCode(email).expect(204);
  beforeAccept.mockImplementation(refuseMail);

  await server.requestCode(email).expect(503);

  await server.verifyCode(email, mails[0].text.match(/\d{6}/)[0]).expect(200);
});

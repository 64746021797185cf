import { describe, expect } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/durations.js';
import { createTestEmail } from './support/fixtures.js';
import { it, type TestServer } from './support/testServer.js';

function submitWrongCodes(server: TestServer, email: string, count: number) {
  const wrongCode = server.readLoginCode(email) === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => server.verifyCode(email, wrongCode)));
}

async function requestCodes(server: TestServer, count: number, email = createTestEmail()) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => server.requestCode(email)),
  );
  return { email, sentCount: responses.filter(({ status }) => status === 204).length };
}

describe('POST /auth/code', () => {
  it('trims and lower-cases the email', async ({ server }) => {
    await server.requestCode('  Mixed.Case@Example.com ').expect(204);

    const response = await server.verifyCode('mixed.case@example.com');

    expect(response.body.account.email).toBe('mixed.case@example.com');
  });

  it('stores a hash of the code', async ({ server }) => {
    const { email } = await requestCodes(server, 1);

    const { rows } = await server.pool.query('select * from login_states where email = $1', [
      email,
    ]);

    expect(rows[0].code_hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(rows[0])).not.toContain(server.readLoginCode(email));
  });

  it('sends 10 of 15 codes requested concurrently', async ({ server }) => {
    const { sentCount } = await requestCodes(server, 15);

    expect(sentCount).toBe(10);
  });

  it.for([
    { elapsedHours: 23, status: 429 },
    { elapsedHours: 24, status: 204 },
  ])(
    'returns $status for a 21st send $elapsedHours hours after the first',
    async ({ elapsedHours, status }, { server }) => {
      const { email } = await requestCodes(server, 10);
      server.advanceClock(HOUR_MS);
      await requestCodes(server, 10, email);
      server.advanceClock((elapsedHours - 1) * HOUR_MS);

      await server.requestCode(email).expect(status);
    },
  );

  it('sends 10 more codes after an hour', async ({ server }) => {
    const { email } = await requestCodes(server, 10);
    server.advanceClock(HOUR_MS);

    const { sentCount } = await requestCodes(server, 10, email);

    expect(sentCount).toBe(10);
  });

  it('shares the send limit between servers', async ({ server, startServer }) => {
    const { email } = await requestCodes(server, 10);

    const response = await (await startServer()).requestCode(email).expect(429);

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('limits each forwarded IP address behind a trusted proxy', async ({ startServer }) => {
    const server = await startServer({ ipRateLimit: 1, trustedProxyCount: 1 });
    const requestCode = (ip: string) =>
      server.requestCode(createTestEmail()).set('X-Forwarded-For', ip);
    await requestCode('192.0.2.1').expect(204);

    await requestCode('192.0.2.1').expect(429);
    await requestCode('192.0.2.2').expect(204);
  });
});

describe('POST /auth/verify', () => {
  it('creates the account with a 7-day trial and the requested locale', async ({ server }) => {
    const { account } = await server.signIn('first@example.com', 'pl');

    expect(account).toEqual({
      id: expect.any(String),
      email: 'first@example.com',
      displayName: '',
      createdAt: '2027-03-10T09:00:00.000Z',
      trialEndsAt: '2027-03-17T09:00:00.000Z',
      locale: 'pl',
      theme: 'paper',
      darkMode: 'system',
      currency: null,
      avatarUrl: null,
      hasCompletedSetup: false,
    });
  });

  it('leaves the account unchanged on a later sign-in', async ({ server }) => {
    const { account } = await server.signIn();
    server.advanceClock(30 * DAY_MS);

    const secondClient = await server.signIn(account.email, 'de');

    expect(secondClient.account).toEqual(account);
  });

  it('returns invalid_code when no code was requested', async ({ server }) => {
    const response = await server.verifyCode(createTestEmail(), '123456').expect(400);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('rejects the code of another email', async ({ server }) => {
    const [first, second] = [await requestCodes(server, 1), await requestCodes(server, 1)];

    await server.verifyCode(second.email, server.readLoginCode(first.email)).expect(400);
  });

  it.for([
    { ageMs: 10 * MINUTE_MS - 1, status: 200 },
    { ageMs: 10 * MINUTE_MS, status: 400 },
  ])('returns $status for a code aged $ageMs ms', async ({ ageMs, status }, { server }) => {
    const { email } = await requestCodes(server, 1);
    server.advanceClock(ageMs);

    await server.verifyCode(email).expect(status);
  });

  it('accepts a code once among concurrent requests', async ({ server }) => {
    const { email } = await requestCodes(server, 1);

    const responses = await Promise.all(Array.from({ length: 4 }, () => server.verifyCode(email)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it.for([
    { attemptCount: 4, status: 200 },
    { attemptCount: 5, status: 400 },
  ])(
    'returns $status after $attemptCount wrong codes',
    async ({ attemptCount, status }, { server }) => {
      const { email } = await requestCodes(server, 1);
      await submitWrongCodes(server, email, attemptCount);

      await server.verifyCode(email).expect(status);
    },
  );

  it('compares only 5 of 30 concurrent wrong codes', async ({ server }) => {
    const { email } = await requestCodes(server, 1);

    await submitWrongCodes(server, email, 30);

    expect(await server.repositories.loginStates.lockByEmail(email)).toMatchObject({
      codeAttemptCount: 5,
      dailyFailureCount: 5,
    });
  });

  it('keeps the daily limit of wrong codes across resends', async ({ server }) => {
    const { email } = await requestCodes(server, 1);
    for (let resendCount = 0; resendCount < 4; resendCount += 1) {
      await submitWrongCodes(server, email, 5);
      await server.requestCode(email).expect(204);
    }

    const response = await server.verifyCode(email).expect(429);

    expect(response.body.error.code).toBe('rate_limited');
  });
});

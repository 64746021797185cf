import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { parseEnvironment } from '../src/config/env.js';
import { createTestDatabase } from './support/database.js';
import { startSmtpListener } from './support/smtpListener.js';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/dogear',
  SMTP_URL: 'smtp://localhost',
  JWT_SECRET: 'x'.repeat(32),
  MAIL_FROM: 'login@example.com',
};

async function createSettings(beforeMailAccept?: () => unknown) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const smtpListener = await startSmtpListener(beforeMailAccept);
  return {
    database,
    settings: { ...SETTINGS, DATABASE_URL: database.url, SMTP_URL: smtpListener.url, PORT: '0' },
  };
}

function spawnServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], { env });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));

  const waitForOutput = (pattern: RegExp) =>
    vi.waitUntil(() => output.match(pattern), { timeout: 25_000 });
  const createClient = async () =>
    supertest(`http://127.0.0.1:${(await waitForOutput(/"port":(\d+)/))[1]}`);
  return { child, exitCode, waitForOutput, createClient, getOutput: () => output };
}

it.each(Object.keys(SETTINGS))('requires %s', (name) => {
  expect(() => parseEnvironment({ ...SETTINGS, [name]: '' })).toThrow(`${name} is required`);
});

it.each([
  ['JWT_SECRET', 'short'],
  ['SMTP_URL', 'localhost:25'],
  ['TRUST_PROXY', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseEnvironment({ ...SETTINGS, [name]: value })).toThrow(`${name} is invalid`);
});

it('refuses to start, naming each missing setting', async () => {
  const server = spawnServer({ MAIL_FROM: SETTINGS.MAIL_FROM });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toBe(
    'DATABASE_URL is required\nSMTP_URL is required\nJWT_SECRET is required\n',
  );
});

it('stays up when its idle PostgreSQL connections drop', async () => {
  const { settings, database } = await createSettings();
  const server = spawnServer(settings);
  const http = await server.createClient();
  await http.get('/health').expect(200);

  await database.terminateConnections();
  await server.waitForOutput(/connection lost/);

  await http.get('/health').expect(200);
});

it('finishes a request in flight on SIGTERM, then exits with 0', async () => {
  const { settings } = await createSettings(() => {
    server.child.kill('SIGTERM');
    return server.waitForOutput(/shutting down/);
  });
  const server = spawnServer(settings);
  const http = await server.createClient();

  await http.post('/auth/code').send({ email: 'a@example.com', locale: 'en' }).expect(204);

  expect(await server.exitCode).toBe(0);
});

import { expect, it } from 'vitest';
import { parseEnvironment } from '../src/config/env.js';
import { createSettings, SETTINGS, spawnServer } from './support/serverProcess.js';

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

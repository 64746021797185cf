import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { createTestDatabase } from './database.js';
import { startSmtpListener } from './smtpListener.js';

export const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/dogear',
  SMTP_URL: 'smtp://localhost',
  JWT_SECRET: 'x'.repeat(32),
  MAIL_FROM: 'login@example.com',
};

/** Creates an empty database and an SMTP listener, and the settings that name them. */
export async function createSettings(beforeMailAccept?: () => unknown) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const smtpListener = await startSmtpListener(beforeMailAccept);
  return {
    database,
    mails: smtpListener.mails,
    settings: { ...SETTINGS, DATABASE_URL: database.url, SMTP_URL: smtpListener.url, PORT: '0' },
  };
}

/** Runs the production entry in its own process until the test ends. */
export function spawnServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], { env });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));

  const waitForOutput = (pattern: RegExp) =>
    vi.waitUntil(() => output.match(pattern), { timeout: 25_000 });
  const createClient = async () =>
    supertest.agent(`http://127.0.0.1:${(await waitForOutput(/"port":(\d+)/))[1]}`);
  return { child, exitCode, waitForOutput, createClient, getOutput: () => output };
}

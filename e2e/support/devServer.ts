import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect } from '@playwright/test';
import { TEST_INSTANT } from './testTime';

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Runs the dev entry on a free port, and reads login codes from its log as a developer would. */
export async function startDevServer(databaseUrl: string) {
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/server/index.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      DEV_SEED: 'false',
      DEV_START_TIME: TEST_INSTANT.toISOString(),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  const unreadLines: string[] = [];
  createInterface(serverProcess.stdout).on('line', (line) => unreadLines.push(line));

  async function consumeLogValue(prefix: string) {
    const findLineIndex = () => unreadLines.findIndex((line) => line.startsWith(prefix));
    await expect
      .poll(findLineIndex, {
        message: `server log line "${prefix}"`,
        intervals: [20],
        timeout: 60_000,
      })
      .not.toBe(-1);
    return unreadLines.splice(findLineIndex(), 1).join('').slice(prefix.length);
  }

  return {
    apiUrl: await consumeLogValue('dev server listening on '),
    readLoginCode: (email: string) => consumeLogValue(`login code for ${email}: `),
    async stop() {
      serverProcess.kill();
      await exitPromise;
    },
  };
}

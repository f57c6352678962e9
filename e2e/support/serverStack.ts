import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { createPythonRunner, findFreePort } from './serverProcess';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 90_000;
const RESTORE_CODE_PATTERN = /Your Crumbnote code is (\d{6})/;

/** The real API, worker and an SMTP inbox, on a database and Redis prefix of their own. */
export interface ServerStack {
  url: string;
  startApi(): Promise<void>;
  /** Leaves the API's connections open and unanswered. */
  suspendApi(): void;
  killApi(): Promise<void>;
  runCommand(...commandArguments: string[]): Promise<unknown>;
  waitForRestoreCode(): Promise<string>;
  readStoredPhotos(): Promise<Buffer[]>;
}

export const test = baseTest.extend<{ serverStack: ServerStack }>({
  serverStack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, runTest, testInfo) => {
      const runName = `crumbnote_e2e_${randomBytes(4).toString('hex')}`;
      const mediaDirectory = await mkdtemp(path.join(tmpdir(), runName));
      const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
      const url = `http://${HOST}:${apiPort}`;
      const { runModule, startModule } = await createPythonRunner({
        DATABASE_URL: buildDatabaseUrl(runName),
        REDIS_KEY_PREFIX: runName,
        EMAIL_URL: `smtp://${HOST}:${smtpPort}`,
        MEDIA_ROOT: mediaDirectory,
        // Empty values keep a developer's own bucket and model server out of the test.
        PHOTO_BUCKET: '',
        ADVISOR_MODEL_URL: '',
      });
      const startApiProcess = () =>
        startModule('dev', 'serve', `--host=${HOST}`, `--port=${apiPort}`);

      await runModule('dev', 'prepare');
      // aiosmtpd prints each message that it receives.
      const inbox = startModule('aiosmtpd', '--nosetuid', `--listen=${HOST}:${smtpPort}`);
      const worker = startModule('dev', 'worker');
      let api = startApiProcess();

      try {
        await waitUntilHealthy(url);
        await runTest({
          url,
          startApi() {
            api = startApiProcess();
            return waitUntilHealthy(url);
          },
          suspendApi: () => api.suspend(),
          killApi: () => api.stop('SIGKILL'),
          runCommand: (...commandArguments) => runModule('dev', ...commandArguments),
          async waitForRestoreCode() {
            await expect.poll(inbox.getOutput).toMatch(RESTORE_CODE_PATTERN);
            return inbox.getOutput().match(RESTORE_CODE_PATTERN)![1];
          },
          readStoredPhotos: () => readAllFiles(mediaDirectory),
        });
      } finally {
        // The worker gets SIGTERM, on which it stops its own child processes.
        await Promise.all([api.stop('SIGKILL'), worker.stop('SIGTERM'), inbox.stop('SIGTERM')]);
        await runModule('dev', 'shell', '--command', buildCleanupScript(runName));
        await rm(mediaDirectory, { recursive: true });
        await testInfo.attach('server output', { body: api.getOutput() + worker.getOutput() });
      }
    },
    { timeout: 2 * STARTUP_TIMEOUT_MS },
  ],
});

/** Uses the PostgreSQL server that DATABASE_URL names, or the local socket. */
function buildDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///postgres');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function buildCleanupScript(runName: string) {
  return [
    'from dev.services import delete_redis_keys, drop_database',
    `drop_database('${runName}')`,
    `delete_redis_keys('${runName}')`,
  ].join('\n');
}

async function waitUntilHealthy(url: string) {
  await expect(async () => {
    expect((await fetch(`${url}/health`)).status).toBe(200);
  }).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [250] });
}

async function readAllFiles(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Promise.all(files.map((file) => readFile(path.join(file.parentPath, file.name))));
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { EMPTY_ENV, findFreePort } from '../../scripts/local-server.js';

const BUILD_TIMEOUT_MS = 180_000;
const START_TIMEOUT_MS = 60_000;

/** Compiles the production entry once for the calling test file, and returns a function that runs it as a process. */
export function setUpServerProcesses() {
  let directory: string;
  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'rampside-server-'));
    await symlink(resolve('node_modules'), join(directory, 'node_modules'));
    await copyFile('package.json', join(directory, 'package.json'));
    await promisify(execFile)('npx', ['tsc', '--project', 'tsconfig.build.json', '--noCheck', '--outDir', directory]);
  }, BUILD_TIMEOUT_MS);
  afterAll(() => rm(directory, { recursive: true }));

  return async function startServerProcess(env: Record<string, string>) {
    const port = await findFreePort();
    const child = spawn(process.execPath, [join(directory, 'main.js')], {
      env: { ...EMPTY_ENV, ...env, PORT: String(port) },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exit = once(child, 'exit');
    /** Resolves to the exit code once the process has ended. */
    async function killProcess(signal: NodeJS.Signals) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    }
    onTestFinished(async () => void (await killProcess('SIGKILL')));

    const url = `http://127.0.0.1:${port}`;
    await expect.poll(async () => (await fetch(`${url}/health`)).status, { timeout: START_TIMEOUT_MS }).toBe(200);
    return { url, kill: killProcess };
  };
}

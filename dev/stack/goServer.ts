import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';
import which from 'which';
import {serverDirectory} from './paths';
import {StartupError} from './StartupError';

const READINESS_POLL_MS = 100;

export type GoServer = {stop(): Promise<void>};

/** Builds `server/cmd/<commandName>` into `outputDirectory` and returns the executable's path. */
export async function buildGoCommand(
  commandName: string,
  outputDirectory: string,
): Promise<string> {
  if (!which.sync('go', {nothrow: true})) {
    throw new StartupError('Go is not on PATH: install Go 1.26 or later.');
  }
  const executablePath = path.join(outputDirectory, commandName);
  await promisify(execFile)(
    'go',
    ['build', '-o', executablePath, `./cmd/${commandName}`],
    {
      cwd: serverDirectory,
    },
  );
  return executablePath;
}

function isServerReady(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/readyz`).then(
    response => response.ok,
    () => false,
  );
}

/** Resolves once the server has migrated its database and accepts requests. */
export async function startGoServer(
  executablePath: string,
  apiUrl: string,
  environment: Record<string, string>,
): Promise<GoServer> {
  const child = spawn(executablePath, {
    env: environment as NodeJS.ProcessEnv,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);

  while (!(await isServerReady(apiUrl))) {
    if (child.exitCode !== null) {
      throw new StartupError(
        `The Go server exited with code ${child.exitCode} during startup.`,
      );
    }
    await sleep(READINESS_POLL_MS);
  }

  return {
    async stop() {
      process.off('exit', terminateChild);
      terminateChild();
      await exited;
    },
  };
}

import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from './database';
import {buildGoCommand, startGoServer} from './goServer';
import {startMailCatcher, type CaughtCode} from './mailCatcher';
import {stateDirectory} from './paths';
import {findFreePort, loopbackHost} from './ports';

/** Every development sign-in comes from one address, which production limits would block. */
const DEVELOPMENT_RATE_LIMIT = '100000';

export type BackendOptions = {
  databaseUrl: string;
  redisUrl: string;
  apiHost: string;
  apiPort: number;
  corsOrigins: string[];
  onCode?: (caughtCode: CaughtCode) => void;
};

export type Backend = {
  apiUrl: string;
  databaseUrl: string;
  /** The directory for this database's media and executables. */
  directory: string;
  environment: Record<string, string>;
  listCodes(): CaughtCode[];
  stop(): Promise<void>;
};

export function getRedisUrl(): string {
  return process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';
}

/** The key is stored so that the preview stays signed in across restarts. */
function readOrCreateSigningKey(directory: string): string {
  const keyPath = path.join(directory, 'signing-key');
  if (!fs.existsSync(keyPath)) {
    fs.writeFileSync(keyPath, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return fs.readFileSync(keyPath, 'utf8');
}

/** Starts the mail catcher and the Go server, creating the database if it is absent. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const {databaseUrl, apiHost, apiPort} = options;
  const databaseName = getDatabaseName(databaseUrl);
  const directory = path.join(stateDirectory, databaseName);
  await createDatabaseIfAbsent(databaseName);
  fs.mkdirSync(directory, {recursive: true});
  const executablePath = await buildGoCommand('server', directory);
  const mailCatcher = await startMailCatcher(options.onCode);

  const apiUrl = `http://${apiHost}:${apiPort}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: options.redisUrl,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Throughline <no-reply@throughline.test>',
    SIGNING_KEY: readOrCreateSigningKey(directory),
    PUBLIC_URL: apiUrl,
    LISTEN_ADDRESS: `${apiHost}:${apiPort}`,
    STORAGE_DIRECTORY: path.join(directory, 'media'),
    CORS_ORIGINS: options.corsOrigins.join(','),
    CODE_REQUESTS_PER_EMAIL: DEVELOPMENT_RATE_LIMIT,
    AUTH_REQUESTS_PER_ADDRESS: DEVELOPMENT_RATE_LIMIT,
    LINK_REQUESTS_PER_USER: DEVELOPMENT_RATE_LIMIT,
    LOG_LEVEL: 'warn',
  };
  const server = await startGoServer(executablePath, apiUrl, environment);

  return {
    apiUrl,
    databaseUrl,
    directory,
    environment,
    listCodes: mailCatcher.listCodes,
    async stop() {
      await server.stop();
      await mailCatcher.stop();
    },
  };
}

/** Starts a backend on a free port and an empty database, which `stop` drops again. */
export async function startTestBackend(
  databaseName: string,
  corsOrigins: string[] = [],
): Promise<Backend> {
  const removeState = async () => {
    await dropDatabase(databaseName);
    fs.rmSync(path.join(stateDirectory, databaseName), {
      recursive: true,
      force: true,
    });
  };
  await removeState();

  // A separate Redis database keeps test jobs away from a running development server.
  const redisUrl = new URL(getRedisUrl());
  redisUrl.pathname = '14';
  const backend = await startBackend({
    databaseUrl: getDatabaseUrl(databaseName),
    redisUrl: redisUrl.href,
    apiHost: loopbackHost,
    apiPort: await findFreePort(),
    corsOrigins,
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await removeState();
    },
  };
}

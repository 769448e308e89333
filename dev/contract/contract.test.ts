import {defineAccountContract} from './accountContract';
import {defineAppContract} from './appContract';
import {defineCoachingContract} from './coachingContract';
import {defineRecordContract} from './recordContract';
import {defineReviewContract} from './reviewContract';
import {startGoServer, startStandInServer, type RunningServer} from './servers';
import {defineVideoContract} from './videoContract';

/** Allows for compiling the Go server with an empty build cache. */
const START_TIMEOUT_MS = 600_000;

describe.each([
  ['the stand-in server', startStandInServer],
  ['the Go server', startGoServer],
])('%s', (_name, startServer) => {
  let server: RunningServer;
  const getServer = () => server;

  beforeAll(async () => {
    server = await startServer();
  }, START_TIMEOUT_MS);

  afterAll(() => server?.stop());

  describe('accounts', () => defineAccountContract(getServer));
  describe('synced records', () => defineRecordContract(getServer));
  describe('uploads and videos', () => defineVideoContract(getServer));
  describe('reviews', () => defineReviewContract(getServer));
  describe('coaching', () => defineCoachingContract(getServer));
  describe('with the app', () => defineAppContract(getServer));
});

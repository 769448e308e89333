import type {User} from 'data/session/sessionSlice';
import type {Services} from 'services';
import {
  createFakeApiServer,
  type FakeApiServer,
} from '../fakes/api-server/createFakeApiServer';
import type {NetworkMode} from '../fakes/simulatedNetwork';
import {createTestPhone, type TestPhone} from './createTestPhone';
import {COACH, LEARNER} from './sampleRecords';

export const LEARNER_EMAIL = 'learner@throughline.test';
export const COACH_EMAIL = 'coach@throughline.test';
export const OTHER_EMAIL = 'other@throughline.test';

export type SignedInPhone = TestPhone & {user: User};

export type SyncTest = {
  readonly server: FakeApiServer;
  openPhone(
    overrides?: Partial<Services>,
    networkMode?: NetworkMode,
  ): Promise<TestPhone>;
  /** Each call opens another phone of the same learner. */
  openLearnerPhone(overrides?: Partial<Services>): Promise<SignedInPhone>;
  openCoachPhone(): Promise<SignedInPhone>;
};

/** The default is long enough for work that needs no retry, and shorter than any backoff. */
export function advanceTime(durationMs = 500): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Gives each test of the file fake timers and its own stand-in server. */
export function setUpSyncTest(): SyncTest {
  let server: FakeApiServer;

  beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
    server = createFakeApiServer();
  });

  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  async function openSignedIn(
    email: string,
    profile: typeof LEARNER | typeof COACH,
    overrides?: Partial<Services>,
  ) {
    const phone = await createTestPhone(server, overrides);
    const user = await phone.signIn(email, profile);
    await advanceTime();
    return {...phone, user};
  }

  return {
    get server() {
      return server;
    },
    openPhone: (...options) => createTestPhone(server, ...options),
    openLearnerPhone: overrides =>
      openSignedIn(LEARNER_EMAIL, LEARNER, overrides),
    openCoachPhone: () => openSignedIn(COACH_EMAIL, COACH),
  };
}

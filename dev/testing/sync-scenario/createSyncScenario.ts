import {selectUserId} from 'data/session/sessionSelectors';
import type {FakeApiServer} from '../../fakes/api-server/createFakeApiServer';
import {requireFound} from '../../fakes/api-server/routeTypes';
import {
  createTestPhone,
  passRequest,
  type Interceptor,
  type TestPhone,
} from '../createTestPhone';
import {advanceTime, LEARNER_EMAIL} from '../setUpSyncTest';
import {EDITS} from './edits';
import {
  readPhoneSnapshot,
  readServerSnapshot,
  type Snapshot,
} from './snapshots';
import type {Step} from './steps';

/** Long enough for an edit to be stored, and to make the next edit's time later. */
const EDIT_DURATION_MS = 10;
/** Longer than an edit, so that edits and restarts happen while requests are in flight. */
const RESPONSE_DELAY_MS = 25;
/** Longer than a slow request that is still in flight. */
const FINAL_SYNC_MS = 6000;

export type SyncScenario = {
  runStep(step: Step): Promise<void>;
  /** Restores the network, lets sync finish and reads each copy of the data. */
  finish(): Promise<{
    expected: Snapshot;
    server: Snapshot;
    phones: Snapshot[];
    /** Reported exceptions, and items that are still queued. */
    errors: unknown[];
  }>;
};

const delayResponse: Interceptor = (config, send) =>
  // Sign-in is awaited by the scenario, which cannot advance the clock meanwhile.
  /auth\/(code|verify)/.test(config.url ?? '')
    ? send(config)
    : send(config).finally(
        () => new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS)),
      );

async function signInAgain(phone: TestPhone): Promise<void> {
  if (selectUserId(phone.getState()) === null) {
    phone.setNetworkMode('online');
    await phone.signIn(LEARNER_EMAIL);
  }
}

/**
 * Two phones of one account that share a video and a shot session. The model
 * is that each record ends with its last edit, unless either phone deleted it.
 */
export async function createSyncScenario(
  server: FakeApiServer,
): Promise<SyncScenario> {
  const phones = [await createTestPhone(server), await createTestPhone(server)];
  const values: Snapshot = {};
  const deletedKeys: string[] = [];
  let editNumber = 0;

  async function runEdit(
    phone: TestPhone,
    name: keyof typeof EDITS,
    choice = 0,
  ) {
    await signInAgain(phone);
    await EDITS[name]({
      phone,
      choice,
      editNumber: ++editNumber,
      expectValue: (key, value) => (values[key] = value),
      expectDeletion: key => deletedKeys.push(key),
    });
    await advanceTime(EDIT_DURATION_MS);
  }

  await runEdit(phones[0], 'addVideo');
  await runEdit(phones[0], 'addSession');
  const {id: userId} = await phones[1].signIn(LEARNER_EMAIL);
  await advanceTime();
  phones.forEach(phone => phone.intercept(delayResponse));

  async function runStep(step: Step) {
    const phone = phones[step.phoneIndex];
    await advanceTime(step.delayMs);
    switch (step.kind) {
      case 'edit':
        return runEdit(phone, step.name, step.choice);
      case 'setNetworkMode':
        return phone.setNetworkMode(step.mode);
      case 'restart':
        return phone.restart();
      case 'expireTokens':
        return server.expireAccessTokens();
      case 'enterForeground':
        return phone.setForeground(true);
    }
  }

  async function finish() {
    for (const phone of phones) {
      phone.setNetworkMode('online');
      phone.intercept(passRequest);
    }
    await advanceTime(FINAL_SYNC_MS);
    // The first phone syncs twice, so that it also receives the second phone's edits.
    for (const phone of [...phones, phones[0]]) {
      await signInAgain(phone);
      phone.setForeground(true);
      await advanceTime();
    }
    const isKept = ([key]: [string, string]) =>
      !deletedKeys.some(deletedKey => key.startsWith(deletedKey));
    return {
      expected: Object.fromEntries(Object.entries(values).filter(isKept)),
      server: readServerSnapshot(requireFound(server.db.accounts.get(userId))),
      phones: await Promise.all(phones.map(readPhoneSnapshot)),
      errors: phones.flatMap(phone => [
        ...phone.reportedErrors,
        ...Object.values(phone.getState().outbox),
      ]),
    };
  }

  return {runStep, finish};
}

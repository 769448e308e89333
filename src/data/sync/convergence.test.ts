import fc from 'fast-check';
import type {UUID} from 'node:crypto';
import {NIL, v5 as createNameUuid} from 'uuid';
import {createFakeApiServer} from '../../../dev/fakes/api-server/createFakeApiServer';
import {createSyncScenario} from '../../../dev/testing/sync-scenario/createSyncScenario';
import {setUpSyncTest} from '../../../dev/testing/setUpSyncTest';
import {stepArbitrary} from '../../../dev/testing/sync-scenario/steps';

setUpSyncTest();

const RUN_COUNT = 1000;
const SEED = 20260501;
const TIMEOUT_MS = 600_000;

/** The order of annotation IDs affects a merge, so a failure repeats only with the same IDs. */
function seedUuids() {
  let count = 0;
  jest.restoreAllMocks();
  jest
    .spyOn(globalThis.crypto, 'randomUUID')
    .mockImplementation(() => createNameUuid(String(++count), NIL) as UUID);
}

it(
  'two phones and the server converge on the last edit of each record',
  async () => {
    const steps = fc.array(stepArbitrary, {
      minLength: 8,
      maxLength: 20,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(steps, async stepList => {
        jest.clearAllTimers();
        seedUuids();
        const scenario = await createSyncScenario(createFakeApiServer());
        for (const step of stepList) {
          await scenario.runStep(step);
        }

        const {expected, phones, server, errors} = await scenario.finish();

        expect(errors).toEqual([]);
        expect(server).toEqual(expected);
        expect(phones).toEqual([expected, expected]);
      }),
      {numRuns: RUN_COUNT, seed: SEED},
    );
  },
  TIMEOUT_MS,
);

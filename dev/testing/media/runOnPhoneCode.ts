import {withNodeMediaServices} from '../../node/createNodeMediaServices';
import {createSystemFfmpeg} from '../../node/systemFfmpeg';
import type {ContractServices} from './contractSupport';
import {restrictToPhoneFilters} from './filterAllowlist';

/** Runs a test on the phone's media code, with real files and a real FFmpeg. */
export function runOnPhoneCode(
  testBody: (services: ContractServices) => Promise<void>,
): Promise<void> {
  return withNodeMediaServices(
    testBody,
    restrictToPhoneFilters(createSystemFfmpeg()),
  );
}

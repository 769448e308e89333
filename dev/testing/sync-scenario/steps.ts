import fc from 'fast-check';
import type {NetworkMode} from '../../fakes/simulatedNetwork';
import {EDITS} from './edits';

type EditName = keyof typeof EDITS;

type Action =
  | {kind: 'edit'; name: EditName; choice: number}
  | {kind: 'setNetworkMode'; mode: NetworkMode}
  | {kind: 'restart' | 'expireTokens' | 'enterForeground'};

/** An action on one phone, after `delayMs` in which sync runs. */
export type Step = Action & {phoneIndex: number; delayMs: number};

const editNames = [
  ...(Object.keys(EDITS) as EditName[]),
  'draw',
  'draw',
  'draw',
] as const;

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('edit' as const),
      name: fc.constantFrom(...editNames),
      choice: fc.nat(63),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('setNetworkMode' as const),
      mode: fc.constantFrom<NetworkMode>(
        'online',
        'offline',
        'slow',
        'unauthorized',
        'serverError',
        'lostResponse',
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constantFrom(
        ...(['restart', 'expireTokens', 'enterForeground'] as const),
      ),
    }),
  },
);

export const stepArbitrary: fc.Arbitrary<Step> = fc
  .tuple(actionArbitrary, fc.nat(1), fc.constantFrom(0, 15, 40, 300, 3000))
  .map(([action, phoneIndex, delayMs]) => ({...action, phoneIndex, delayMs}));

import {createInlineWorkerRuntime} from '../../../dev/fakes/createInlineWorkerRuntime';
import {rebuildWorklet} from '../../../dev/testing/workletSource';
import {createWorkerRuntime} from './createWorkerRuntime';

function createCounter(count: number) {
  'worklet';
  return {count};
}

function addToCounter(counter: {count: number}, amount: number) {
  'worklet';
  return (counter.count += amount);
}

it('keeps the state of a session between calls', async () => {
  const worker = createInlineWorkerRuntime();
  const session = await worker.createSession(createCounter, 1);

  await session.run(addToCounter, 2);

  expect(await session.run(addToCounter, 3)).toBe(6);
});

it('keeps the states of two sessions separate', async () => {
  const worker = createInlineWorkerRuntime();
  const first = await worker.createSession(createCounter, 0);
  const second = await worker.createSession(createCounter, 0);

  await first.run(addToCounter, 5);

  expect(await second.run(addToCounter, 1)).toBe(1);
});

it('rejects a call on a disposed session', async () => {
  const worker = createInlineWorkerRuntime();
  const session = await worker.createSession(createCounter, 0);

  await session.dispose();

  await expect(session.run(addToCounter, 1)).rejects.toThrow('disposed');
});

it('keeps state when each call is rebuilt from worklet source, as on the phone', async () => {
  const worker = createWorkerRuntime(async (worklet, ...args) =>
    rebuildWorklet(worklet)(...args),
  );
  const session = await worker.createSession(createCounter, 1);

  await session.run(addToCounter, 2);

  expect(await session.run(addToCounter, 3)).toBe(6);
});

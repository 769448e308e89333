import {createMutex} from './createMutex';

it('starts a task only after the previous one has finished', async () => {
  const runExclusive = createMutex();
  const events: string[] = [];

  await Promise.all([
    runExclusive(async () => {
      await new Promise(resolve => setTimeout(resolve));
      events.push('first finished');
    }),
    runExclusive(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first finished', 'second started']);
});

it('runs the next task after one has rejected', async () => {
  const runExclusive = createMutex();

  await expect(
    runExclusive(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow();

  expect(await runExclusive(async () => 'next')).toBe('next');
});

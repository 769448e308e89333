import {act, renderHook} from '@testing-library/react-native';
import type {ReactNode} from 'react';

import type {Services} from 'services';
import {ServicesContext} from 'services/ServicesContext';

import {useMediaTask} from './useMediaTask';

const services: Partial<Services> = {
  crashReporter: {setUserId() {}, reportError() {}},
  keepAwake: {activate() {}, deactivate() {}},
};

function renderMediaTask() {
  const wrapper = ({children}: {children: ReactNode}) => (
    <ServicesContext value={services as Services}>{children}</ServicesContext>
  );
  const {result} = renderHook(useMediaTask, {wrapper});
  const startTask = (durationMs: number) => {
    const onResult = jest.fn();
    const task = () =>
      new Promise(resolve => setTimeout(resolve, durationMs, 'done'));
    result.current.runTask('Saving', task).then(onResult);
    return onResult;
  };
  return {result, startTask};
}

const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves only after its sheet is hidden', async () => {
  const {result, startTask} = renderMediaTask();
  const onResult = startTask(1000);
  await advanceTime(500);
  await advanceTime(500);
  expect(onResult).not.toHaveBeenCalled();

  await act(async () => result.current.sheetProps.onHidden());

  expect(onResult).toHaveBeenCalledWith('done');
});

it('resolves when the task ends before the sheet could render', async () => {
  const onResult = renderMediaTask().startTask(301);

  await advanceTime(301);

  expect(onResult).toHaveBeenCalledWith('done');
});

import {act, renderHook} from '@testing-library/react-native';
import {useAsyncValue} from './useAsyncValue';

type Load = () => Promise<string>;

const loadForever: Load = () => new Promise(() => {});

async function renderLoaded(load: Load) {
  const hook = renderHook(useAsyncValue<string>, {initialProps: load});
  await act(async () => {});
  return hook;
}

it('keeps the value while it reloads', async () => {
  const {result} = await renderLoaded(
    jest.fn(loadForever).mockResolvedValueOnce('first'),
  );

  act(result.current.reload);

  expect(result.current).toMatchObject({value: 'first', isLoading: true});
});

it('drops the value when the function changes', async () => {
  const {result, rerender} = await renderLoaded(async () => 'first');

  rerender(loadForever);

  expect(result.current).toMatchObject({value: undefined, isLoading: true});
});

it('clears the error while it retries', async () => {
  const {result} = await renderLoaded(
    jest.fn(loadForever).mockRejectedValueOnce('failure'),
  );
  expect(result.current.error).toBe('failure');

  act(result.current.reload);

  expect(result.current.error).toBeUndefined();
});

import {
  createScriptedRecorder,
  type ScriptedRecorder,
} from '../../../dev/fakes/camera/createScriptedRecorder';
import {startTake, type Take} from './startTake';

let camera: ScriptedRecorder;
let phone: ScriptedRecorder;
let stopController: AbortController;

beforeEach(() => {
  jest.useFakeTimers({now: 0});
  stopController = new AbortController();
  camera = createScriptedRecorder('camera');
  phone = createScriptedRecorder('phone');
});
afterEach(() => jest.useRealTimers());

async function recordBothForOneSecond(): Promise<Take> {
  const take = startTake([camera, phone], stopController.signal);
  await jest.advanceTimersByTimeAsync(1000);
  return take;
}

it('reports when each camera began', async () => {
  const take = await recordBothForOneSecond();

  stopController.abort();
  await jest.runAllTimersAsync();

  expect(await take.results).toMatchObject([
    {source: 'camera', startedAtMs: 150, reason: 'stopped'},
    {source: 'phone', startedAtMs: 300, reason: 'stopped'},
  ]);
});

it('keeps the phone recording when the connected camera is lost', async () => {
  await recordBothForOneSecond();

  camera.files[0].end('disconnected');
  await jest.runAllTimersAsync();

  expect(phone.files[0].endMs).toBe(Infinity);
});

it('stops the connected camera when the phone is interrupted', async () => {
  await recordBothForOneSecond();

  phone.files[0].end('interrupted');
  await jest.runAllTimersAsync();

  expect(camera.files[0].endMs).toBe(1150);
});

it('discards the first file when the second camera fails to start', async () => {
  phone.startError = new Error('camera is busy');

  const outcome = startTake([camera, phone], stopController.signal).catch(
    error => error,
  );
  await jest.runAllTimersAsync();

  expect(await outcome).toBe(phone.startError);
  expect(camera.files[0].isDiscarded).toBe(true);
});

it('stops a take that was told to stop while it was starting', async () => {
  startTake([phone], stopController.signal);

  stopController.abort();
  await jest.runAllTimersAsync();

  expect(phone.files[0].endMs).toBe(150);
});

import {
  startTestCamera,
  type TestCamera,
} from '../../../../dev/fakes/camera/startTestCamera';
import type {CameraSettingName} from '../CameraLink';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
  await camera.link.join(camera.address);
});
afterEach(() => camera.stop());

async function readSetting(name: CameraSettingName) {
  const settings = await camera.link.readSettings();
  return settings.find(setting => setting.name === name);
}

it('offers the options that the camera reports', async () => {
  expect(await readSetting('highFrameRate')).toEqual({
    name: 'highFrameRate',
    key: 'movvfr',
    value: 'Off',
    options: ['Off', '60', '120', '240'],
    isReadOnly: false,
  });
});

it('follows options that depend on another setting', async () => {
  await camera.link.writeSetting('resolution', '4K');

  expect((await readSetting('highFrameRate'))?.options).toEqual([
    'Off',
    '60',
    '120',
  ]);
});

it('falls back to a range key and lists evenly spaced values', async () => {
  delete camera.device.settings.values.ev_choice;

  const setting = await readSetting('exposure');

  expect(setting?.options.join(' ')).toBe(
    '-96 -80 -64 -48 -32 -16 0 16 32 48 64 80 96',
  );
});

it('uses the shutter key that is writable', async () => {
  await camera.link.writeSetting('sht_operation', 'Angle');

  expect((await readSetting('shutter'))?.key).toBe('shutter_angle');
});

it('omits a setting that the camera does not have', async () => {
  delete camera.device.settings.values.iso;

  expect(await readSetting('iso')).toBeUndefined();
});

it('URL-encodes a value', async () => {
  await camera.link.writeSetting('shutter_time', '1/2000');

  expect(camera.exchanges.map(({request}) => request.url)).toContain(
    '/ctrl/set?shutter_time=1%2F2000',
  );
});

it('rejects a value that the camera refuses', async () => {
  await expect(camera.link.writeSetting('iso', '7')).rejects.toMatchObject({
    code: 'rejected',
  });
});

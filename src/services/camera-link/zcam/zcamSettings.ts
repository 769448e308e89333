import {z} from 'zod';

import {getCameraErrorCode} from 'features/connected-camera/cameraError';

import type {CameraSetting, CameraSettingName} from '../CameraLink';
import type {ZcamClient} from './zcamClient';

const MAX_RANGE_INTERVAL_COUNT = 12;

/** Keys vary by model and firmware. They are in order of preference. */
const settingKeys: [CameraSettingName, string[]][] = [
  ['resolution', ['resolution', 'movfmt']],
  ['frameRate', ['project_fps']],
  ['highFrameRate', ['movvfr']],
  ['exposure', ['ev_choice', 'ev']],
  ['iso', ['iso']],
  ['shutterMode', ['sht_operation']],
  ['shutter', ['shutter_time', 'shutter_angle']],
];

const keySchema = z.object({
  value: z.coerce.string(),
  ro: z.number().default(0),
  opts: z.array(z.coerce.string()).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
  step: z.number().positive().catch(1),
});

type KeyReply = z.infer<typeof keySchema>;

/** Null if the camera does not have `key`. */
export async function readKey(
  client: ZcamClient,
  key: string,
): Promise<KeyReply | null> {
  try {
    return await client.readJson(`/ctrl/get?k=${key}`, keySchema);
  } catch (error) {
    const code = getCameraErrorCode(error);
    if (code === 'unsupportedSetting' || code === 'rejected') {
      return null;
    }
    throw error;
  }
}

/** A range becomes a short list of evenly spaced values, plus the current one. */
function listOptions({opts, min, max, step, value}: KeyReply): string[] {
  if (opts || min === undefined || max === undefined) {
    return opts ?? [value];
  }
  const stepCount = Math.ceil((max - min) / step / MAX_RANGE_INTERVAL_COUNT);
  const interval = step * Math.max(1, stepCount);
  const values = new Set([Number(value), max]);
  for (let option = min; option < max; option += interval) {
    values.add(option);
  }
  return [...values].sort((first, second) => first - second).map(String);
}

/** The first writable key, or else the first supported one. */
async function readSetting(
  client: ZcamClient,
  name: CameraSettingName,
  keys: string[],
): Promise<CameraSetting | null> {
  let readOnlySetting: CameraSetting | null = null;
  for (const key of keys) {
    const reply = await readKey(client, key);
    if (reply) {
      const setting = {
        name,
        key,
        value: reply.value,
        options: listOptions(reply),
        isReadOnly: reply.ro === 1,
      };
      if (!setting.isReadOnly) {
        return setting;
      }
      readOnlySetting ??= setting;
    }
  }
  return readOnlySetting;
}

export async function readSettings(
  client: ZcamClient,
): Promise<CameraSetting[]> {
  const settings = [];
  for (const [name, keys] of settingKeys) {
    settings.push(await readSetting(client, name, keys));
  }
  return settings.filter(setting => setting !== null);
}

export function writeSetting(
  client: ZcamClient,
  key: string,
  value: string,
): Promise<void> {
  return client.sendCommand(`/ctrl/set?${key}=${encodeURIComponent(value)}`);
}

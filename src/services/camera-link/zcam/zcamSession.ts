import dayjs from 'dayjs';
import {z} from 'zod';

import type {CameraInfo} from '../CameraLink';
import type {ZcamClient} from './zcamClient';

const infoSchema = z.object({model: z.string(), sn: z.string()});

export async function readCameraInfo(client: ZcamClient): Promise<CameraInfo> {
  const {model, sn} = await client.readJson('/info', infoSchema);
  return {address: client.address, model, serialNumber: sn};
}

/** Acquires the session, or keeps it alive. */
export function renewSession(client: ZcamClient): Promise<void> {
  return client.sendCommand('/ctrl/session');
}

export async function openSession(client: ZcamClient): Promise<CameraInfo> {
  const camera = await readCameraInfo(client);
  await renewSession(client);
  const dateQuery = dayjs().format('[date=]YYYY-MM-DD[&time=]HH:mm:ss');
  // The clock only dates the files, and a recording camera may refuse to set it.
  await client.sendCommand(`/datetime?${dateQuery}`).catch(() => undefined);
  return camera;
}

export function closeSession(client: ZcamClient): Promise<void> {
  return client.sendCommand('/ctrl/session?action=quit');
}

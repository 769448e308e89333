import {z} from 'zod';

import type {CameraFileDetails} from '../CameraLink';
import type {ZcamClient} from './zcamClient';

// Names become part of URLs and local paths, so anything unusual is ignored.
const DIRECTORY_NAME_PATTERN = /^\w+$/;
const VIDEO_PATH_PATTERN = /^\/DCIM\/\w+\/[\w-]+\.(mov|mp4)$/i;

const listingSchema = z.object({files: z.array(z.string())});
const creationTimeSchema = z.object({msg: z.coerce.number()});
const infoSchema = z.object({
  w: z.number(),
  h: z.number(),
  vts: z.number().positive(),
  dur: z.number(),
});

export function isVideoPath(cameraPath: string): boolean {
  return VIDEO_PATH_PATTERN.test(cameraPath);
}

export async function listFiles(client: ZcamClient): Promise<string[]> {
  const root = await client.readJson('/DCIM/', listingSchema);
  const paths = [];
  for (const directoryName of root.files) {
    if (DIRECTORY_NAME_PATTERN.test(directoryName)) {
      const directoryPath = `/DCIM/${directoryName}/`;
      const {files} = await client.readJson(directoryPath, listingSchema);
      paths.push(...files.map(fileName => directoryPath + fileName));
    }
  }
  // The camera numbers directories and files in ascending order.
  return paths.filter(isVideoPath).sort().reverse();
}

export async function readFileDetails(
  client: ZcamClient,
  cameraPath: string,
): Promise<CameraFileDetails> {
  const info = await client.readJson(`${cameraPath}?act=info`, infoSchema);
  const created = await client.readJson(
    `${cameraPath}?act=ct`,
    creationTimeSchema,
  );
  return {
    width: info.w,
    height: info.h,
    durationMs: Math.round((info.dur / info.vts) * 1000),
    createdAtMs: created.msg * 1000,
  };
}

export function readThumbnail(
  client: ZcamClient,
  cameraPath: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return client.readBytes(`${cameraPath}?act=thm`);
}

export function deleteFile(
  client: ZcamClient,
  cameraPath: string,
): Promise<void> {
  return client.sendCommand(`${cameraPath}?act=rm`);
}

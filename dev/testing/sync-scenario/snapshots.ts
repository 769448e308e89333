import {listAllAnnotations} from 'data/annotations/annotationSelectors';
import type {FrameDrawing} from 'features/drawing/types';
import type {Account} from '../../fakes/api-server/database';
import type {TestPhone} from '../createTestPhone';

/**
 * One value per synced record, which identifies the edit that wrote it. Keys are
 * `video/ID`, `video/ID/analysis`, `video/ID/annotation/ID`, `image/ID`,
 * `session/ID` and `settings`.
 */
export type Snapshot = Record<string, string>;

type Records = {
  videos: {id: string; title: string}[];
  analyses: {videoId: string; document: unknown}[];
  annotations: (FrameDrawing & {id: string; videoId: string})[];
  images: {id: string}[];
  sessions: {id: string; shots: {club: string}[]}[];
  settings: {club: string}[];
};

export function describeShapes({shapes}: FrameDrawing): string {
  return shapes.map(shape => shape.id).join();
}

function toSnapshot(records: Records): Snapshot {
  return Object.fromEntries([
    ...records.videos.map(({id, title}) => [`video/${id}`, title]),
    ...records.analyses.map(({videoId, document}) => [
      `video/${videoId}/analysis`,
      JSON.stringify(document),
    ]),
    ...records.annotations.map(annotation => [
      `video/${annotation.videoId}/annotation/${annotation.id}`,
      describeShapes(annotation),
    ]),
    ...records.images.map(({id}) => [`image/${id}`, 'saved']),
    ...records.sessions.map(({id, shots}) => [`session/${id}`, shots[0].club]),
    ...records.settings.map(({club}) => ['settings', club]),
  ]);
}

export function readServerSnapshot(account: Account): Snapshot {
  return toSnapshot({
    videos: [...account.videos.values()],
    analyses: [...account.analyses.values()],
    annotations: [...account.annotations.values()],
    images: [...account.savedImages.values()],
    sessions: [...account.shotSessions.values()],
    settings: [...account.monitorSettings.values()],
  });
}

/** Lists an image only if its file is on the phone. */
export async function readPhoneSnapshot(phone: TestPhone): Promise<Snapshot> {
  const state = phone.getState();
  const {fileStore} = phone.services;
  const imageFiles = await fileStore.list('images');
  return toSnapshot({
    videos: Object.values(state.videos),
    analyses: await Promise.all(
      Object.values(state.analysisFiles).map(async ({videoId, path}) => ({
        videoId,
        document: JSON.parse(await fileStore.readText(path)),
      })),
    ),
    annotations: listAllAnnotations(state),
    images: Object.values(state.savedImages).filter(image =>
      imageFiles.some(file => file.path === image.localPath),
    ),
    sessions: Object.values(state.shotSessions),
    settings: Object.values(state.monitorSettings),
  });
}

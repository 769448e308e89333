import {resolveVideoFile} from 'data/media/resolveVideoFile';
import type {VideoEditor} from 'services/video-editor/VideoEditor';
import {getRenditionDirectory} from './attachmentPaths';
import type {Attempt} from './createAttempt';
import {uploadAttachment} from './uploadAttachment';

/** Both methods write a copy that has no location metadata. */
type RenditionMethod = keyof Pick<
  VideoEditor,
  'copyWithoutMetadata' | 'createReviewRendition'
>;

/** Uploads a thumbnail and a rendition of an own video. The original file is never sent. */
export async function uploadVideoFiles(
  attempt: Attempt,
  videoId: string,
  method: RenditionMethod,
): Promise<{uploadId: string; thumbnailUploadId: string}> {
  const {videoEditor, fileStore} = attempt.services;
  const directory = getRenditionDirectory(attempt.getItem().operation);
  const openVideo = () =>
    attempt.dispatch(
      resolveVideoFile({kind: 'own', videoId}, {signal: attempt.signal}),
    );

  const thumbnailUploadId = await uploadAttachment(attempt, {
    name: 'thumbnail',
    path: `${directory}/thumbnail.jpg`,
    async produce({outputPath}) {
      const path = attempt.getState().videos[videoId]?.thumbnailPath;
      if (path && (await fileStore.exists(path))) {
        return fileStore.copy(path, outputPath);
      }
      const video = await openVideo();
      return videoEditor.createThumbnail({video, outputPath, frameIndex: 0});
    },
  });
  const uploadId = await uploadAttachment(attempt, {
    name: 'video',
    path: `${directory}/video.mp4`,
    produce: async options =>
      videoEditor[method]({...options, video: await openVideo()}),
  });
  return {uploadId, thumbnailUploadId};
}

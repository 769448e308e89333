import {randomUUID} from 'node:crypto';
import {uploadFile, type ApiSession, type Schemas} from './apiSession';

export type CoachingPair = {learner: ApiSession; coach: ApiSession};

/** Creates a pending review through the public API and returns its ID. */
export async function submitReview(
  {learner, coach}: CoachingPair,
  paths: {video: string; thumbnail: string},
  fields: Partial<Schemas['ReviewSubmission']> & {title: string},
): Promise<string> {
  const submission: Schemas['ReviewSubmission'] = {
    id: randomUUID(),
    videoId: randomUUID(),
    coachId: coach.user.id,
    uploadId: await uploadFile(learner, paths.video),
    thumbnailUploadId: await uploadFile(learner, paths.thumbnail),
    ...fields,
  };
  await learner.http.post('/reviews', submission);
  return submission.id;
}

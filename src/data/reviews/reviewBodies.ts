import type {Schemas} from 'data/api/types';

/** The part of a submission that is fixed when the learner submits. */
export type SubmissionBody = Omit<
  Schemas['ReviewSubmission'],
  'uploadId' | 'thumbnailUploadId'
>;

export type CompletionBody = Omit<
  Schemas['ReviewCompletion'],
  'mutationId' | 'audioUploadId'
>;

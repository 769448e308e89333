import {sendAnalysis} from 'data/analysis-files/analysisSync';
import {sendAnnotation} from 'data/annotations/annotationSync';
import {sendAdoptedAnnotations} from 'data/annotations/sendAdoptedAnnotations';
import {sendMonitorSettings} from 'data/monitor-settings/monitorSettingsSync';
import {
  sendCancellation,
  sendCompletion,
  sendSubmission,
} from 'data/reviews/reviewSync';
import {sendImage, sendImageDeletion} from 'data/saved-images/savedImageSync';
import {
  sendShotSession,
  sendShotSessionDeletion,
} from 'data/shot-sessions/shotSessionSync';
import {sendVideo, sendVideoDeletion} from 'data/videos/videoSync';
import type {Attempt} from './createAttempt';
import type {OperationKind, OperationOf} from './operation';

type Senders = {
  [Kind in OperationKind]: (
    attempt: Attempt,
    operation: OperationOf<Kind>,
  ) => Promise<void>;
};

const SENDERS: Senders = {
  saveVideo: sendVideo,
  deleteVideo: sendVideoDeletion,
  saveAnnotation: sendAnnotation,
  saveAdoptedAnnotations: sendAdoptedAnnotations,
  saveAnalysis: sendAnalysis,
  saveImage: sendImage,
  deleteImage: sendImageDeletion,
  saveShotSession: sendShotSession,
  deleteShotSession: sendShotSessionDeletion,
  saveMonitorSettings: sendMonitorSettings,
  submitReview: sendSubmission,
  completeReview: sendCompletion,
  cancelReview: sendCancellation,
};

export function sendOperation<Kind extends OperationKind>(
  attempt: Attempt,
  operation: OperationOf<Kind> & {kind: Kind},
): Promise<void> {
  return SENDERS[operation.kind as Kind](attempt, operation);
}

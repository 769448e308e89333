import {
  createFieldGuard,
  isObject,
  isString,
  type Guard,
} from 'features/validation/guards';
import type {Operation, OperationKind} from './operation';

const hasId = createFieldGuard({id: isString});

const OPERATION_GUARDS: Record<OperationKind, Guard> = {
  saveVideo: hasId,
  deleteVideo: hasId,
  saveAnnotation: createFieldGuard({id: isString, videoId: isString}),
  saveAdoptedAnnotations: hasId,
  saveAnalysis: hasId,
  saveImage: hasId,
  deleteImage: hasId,
  saveShotSession: hasId,
  deleteShotSession: hasId,
  saveMonitorSettings: hasId,
  submitReview: createFieldGuard({
    id: isString,
    videoId: isString,
    title: isString,
    coach: createFieldGuard({nickname: isString}),
    attachmentId: isString,
  }),
  completeReview: createFieldGuard({id: isString, attachmentId: isString}),
  cancelReview: hasId,
};

function isOperation(value: unknown): boolean {
  const kind = (value as Operation | null | undefined)?.kind;
  return kind !== undefined && (OPERATION_GUARDS[kind]?.(value) ?? false);
}

export const isOutboxItem = createFieldGuard({
  key: isString,
  ownerId: isString,
  operation: isOperation,
  mutationId: isString,
  queuedAt: isString,
  uploads: isObject,
});

import {createAction} from '@reduxjs/toolkit';
import type {Schemas} from 'data/api/types';
import type {SyncState} from 'data/records/types';

export type ReviewCoach = Pick<
  Schemas['UserSummary'],
  'id' | 'nickname' | 'avatarUrl'
>;

/**
 * What an outbox item does. `id` names the record or the review. A `save`
 * operation holds no data: it sends the record as it is at that time.
 * `attachmentId` names a directory with the request's body and files.
 */
export type Operation =
  | {kind: 'saveVideo'; id: string}
  | {kind: 'deleteVideo'; id: string}
  | {kind: 'saveAnnotation'; id: string; videoId: string}
  // `id` names a video on which a visitor drew.
  | {kind: 'saveAdoptedAnnotations'; id: string}
  | {kind: 'saveAnalysis'; id: string}
  | {kind: 'saveImage'; id: string}
  | {kind: 'deleteImage'; id: string}
  | {kind: 'saveShotSession'; id: string}
  | {kind: 'deleteShotSession'; id: string}
  | {kind: 'saveMonitorSettings'; id: string}
  | {
      kind: 'submitReview';
      id: string;
      videoId: string;
      title: string;
      note: string;
      coach: ReviewCoach;
      attachmentId: string;
    }
  | {
      kind: 'completeReview';
      id: string;
      hasAudio: boolean;
      attachmentId: string;
    }
  | {kind: 'cancelReview'; id: string};

export type OperationKind = Operation['kind'];

export type OperationOf<Kind extends OperationKind> = Extract<
  Operation,
  {kind: Kind}
>;

const SUBJECTS: Record<OperationKind, string> = {
  saveVideo: 'video',
  deleteVideo: 'video',
  saveAnnotation: 'annotation',
  saveAdoptedAnnotations: 'adoptedAnnotations',
  saveAnalysis: 'analysis',
  saveImage: 'image',
  deleteImage: 'image',
  saveShotSession: 'shotSession',
  deleteShotSession: 'shotSession',
  saveMonitorSettings: 'monitorSettings',
  submitReview: 'review',
  completeReview: 'review',
  cancelReview: 'review',
};

/** Operations on the same record share a key, so the newer one replaces the older. */
export function getItemKey(
  ownerId: string,
  {kind, id}: Pick<Operation, 'kind' | 'id'>,
): string {
  return `${ownerId}:${SUBJECTS[kind]}:${id}`;
}

export function isSameOperation(first: Operation, second?: Operation): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Sets `syncState` on the record that `operation` saves. */
export const syncStateChanged = createAction<{
  operation: Operation;
  syncState: SyncState;
}>('outbox/syncStateChanged');

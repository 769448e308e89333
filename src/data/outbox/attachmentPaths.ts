import {CACHE_DIRECTORY} from 'services/file-store/paths';
import type {Operation} from './operation';

/** Holds what cannot be produced again: a request's body and a voice comment. */
function getAttachmentDirectory(attachmentId: string): string {
  return `outbox/${attachmentId}`;
}

export function getBodyPath(attachmentId: string): string {
  return `${getAttachmentDirectory(attachmentId)}/body.json`;
}

export function getAudioPath(attachmentId: string): string {
  return `${getAttachmentDirectory(attachmentId)}/audio`;
}

/** Holds files that are produced from a video. The system may purge it. */
export function getRenditionDirectory({id}: Operation): string {
  return `${CACHE_DIRECTORY}/outbox/${id}`;
}

/** The directories to remove when `operation` leaves the outbox. */
export function listOperationDirectories(operation: Operation): string[] {
  const directories: string[] = [];
  if ('attachmentId' in operation) {
    directories.push(getAttachmentDirectory(operation.attachmentId));
  }
  if (operation.kind === 'saveVideo' || operation.kind === 'submitReview') {
    directories.push(getRenditionDirectory(operation));
  }
  return directories;
}

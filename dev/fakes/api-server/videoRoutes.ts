import type {Schemas} from 'data/api/types';
import {
  listNewestFirst,
  toSummary,
  type Account,
  type Database,
} from './database';
import {
  check,
  getPage,
  matchesQuery,
  requireFound,
  type Routes,
} from './routeTypes';
import {
  checkNotDeleted,
  deleteRecord,
  getAccount,
  writeRecord,
} from './syncedRecords';
import {attachUpload, measureVideo} from './uploadRoutes';

const METADATA_DEFAULTS = {
  isRetimed: false,
  captureFps: null,
  parentVideoId: null,
  pairedVideoId: null,
  shotClip: null,
  shot: null,
};

export function listLibrary(db: Database): Schemas['LibraryVideo'][] {
  return listNewestFirst(db.accounts).flatMap(({profile, videos}) =>
    listNewestFirst(videos)
      .filter(video => video.isPublic)
      .map(video => ({
        ...video,
        coach: toSummary(profile),
        credit: null,
        publishedAt: video.updatedAt,
      })),
  );
}

function checkPublishing(
  {profile}: Account,
  {isPublic, category}: Schemas['VideoUpdate'],
): void {
  check(!isPublic || profile.role === 'coach', 403, 'coach_role_required');
  check(!isPublic || category !== 'proSwings', 403, 'category_reserved');
}

export const videoRoutes = {
  'get /videos'({db, query: {category, query, page}}) {
    const videos = listLibrary(db)
      .filter(video => (category ?? video.category) === video.category)
      .filter(({title, coach}) =>
        matchesQuery(`${title} ${coach?.nickname}`, query),
      );
    return getPage(videos, page);
  },
  'get /videos/{id}': ({db, id}) =>
    requireFound(listLibrary(db).find(video => video.id === id)),
  'get /me/videos': request =>
    getPage(listNewestFirst(getAccount(request).videos), request.query.page),
  'get /me/videos/{id}': request =>
    requireFound(getAccount(request).videos.get(request.id)),
  async 'post /videos'(request) {
    const account = getAccount(request);
    const {uploadId, thumbnailUploadId, ...metadata} = request.body;
    checkNotDeleted(account, metadata.id);
    checkPublishing(account, metadata);
    const media = account.videos.get(metadata.id) ?? {
      ...(await measureVideo(request, uploadId)),
      remoteUrl: attachUpload(request, uploadId),
      thumbUrl: attachUpload(request, thumbnailUploadId),
      ownerId: account.profile.id,
    };
    const video = {...media, ...METADATA_DEFAULTS, ...metadata};
    return writeRecord(account, account.videos, video.id, video);
  },
  'put /videos/{id}'(request) {
    const account = getAccount(request);
    checkNotDeleted(account, request.id);
    const stored = requireFound(account.videos.get(request.id));
    checkPublishing(account, request.body);
    const video = {...stored, ...METADATA_DEFAULTS, ...request.body};
    return writeRecord(account, account.videos, video.id, video);
  },
  'delete /videos/{id}'(request) {
    const {db, id} = request;
    const account = getAccount(request);
    const reviews = [...db.reviews.values()].filter(
      review =>
        review.videoId === id && review.learner.id === account.profile.id,
    );
    const isPending = reviews.some(review => review.state === 'pending');
    check(!isPending, 409, 'video_has_pending_review');
    reviews.forEach(review => (review.isPublic = false));
    for (const annotation of account.annotations.values()) {
      if (annotation.videoId === id) {
        deleteRecord(account, account.annotations, 'annotation', annotation.id);
      }
    }
    account.analyses.delete(id);
    deleteRecord(account, account.videos, 'video', id);
  },
  'post /reports'({db, getUser, body: {videoId, reviewId = ''}}) {
    getUser();
    const isPublicVideo = listLibrary(db).some(video => video.id === videoId);
    requireFound(isPublicVideo || db.reviews.get(reviewId)?.isPublic);
  },
} satisfies Partial<Routes>;

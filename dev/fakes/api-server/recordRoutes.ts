import {listNewestFirst} from './database';
import {getPage, requireFound, type Routes} from './routeTypes';
import {
  checkNotDeleted,
  deleteRecord,
  getAccount,
  writeRecord,
} from './syncedRecords';
import {attachUpload} from './uploadRoutes';

/** Far below the real server's page size, so that short tests pull several pages. */
const REVISIONS_PER_PAGE = 8;

/** The stand-in does not decode images. */
const IMAGE_SIZE = {width: 1, height: 1};

export const recordRoutes = {
  'get /changes'(request) {
    const account = getAccount(request);
    const start = request.query.cursor ?? 0;
    const cursor = Math.min(start + REVISIONS_PER_PAGE, account.revision);
    const listChanged = <Value extends {revision: number}>(
      table: Map<string, Value>,
    ) =>
      [...table.values()].filter(
        ({revision}) => revision > start && revision <= cursor,
      );
    return {
      videos: listChanged(account.videos),
      analyses: listChanged(account.analyses),
      annotations: listChanged(account.annotations),
      savedImages: listChanged(account.savedImages),
      shotSessions: listChanged(account.shotSessions),
      monitorSettings: listChanged(account.monitorSettings)[0] ?? null,
      deletions: listChanged(account.deletions),
      cursor,
      hasMore: cursor < account.revision,
    };
  },
  'put /video-analyses/{id}'(request) {
    const {id, body} = request;
    const account = getAccount(request);
    return writeRecord(account, account.analyses, id, {...body, videoId: id});
  },
  'get /annotations'(request) {
    const annotations = [...getAccount(request).annotations.values()]
      .filter(annotation => annotation.videoId === request.query.videoId)
      .sort((a, b) => a.frameIndex - b.frameIndex);
    return getPage(annotations, request.query.page);
  },
  'put /annotations/{id}'(request) {
    const {id, body} = request;
    const account = getAccount(request);
    checkNotDeleted(account, body.videoId);
    const annotation = {
      reviewId: null,
      ...body,
      id,
      authorId: account.profile.id,
    };
    return writeRecord(account, account.annotations, id, annotation);
  },
  'delete /annotations/{id}'(request) {
    const account = getAccount(request);
    deleteRecord(account, account.annotations, 'annotation', request.id);
  },
  'get /saved-images': request =>
    getPage(
      listNewestFirst(getAccount(request).savedImages),
      request.query.page,
    ),
  'get /saved-images/{id}': request =>
    requireFound(getAccount(request).savedImages.get(request.id)),
  'put /saved-images/{id}'(request) {
    const {id} = request;
    const {uploadId, ...fields} = request.body;
    const account = getAccount(request);
    checkNotDeleted(account, id);
    return writeRecord(account, account.savedImages, id, {
      videoId: null,
      ...fields,
      ...IMAGE_SIZE,
      id,
      ownerId: account.profile.id,
      imageUrl:
        account.savedImages.get(id)?.imageUrl ??
        attachUpload(request, uploadId),
    });
  },
  'delete /saved-images/{id}'(request) {
    const account = getAccount(request);
    deleteRecord(account, account.savedImages, 'savedImage', request.id);
  },
  'get /shot-sessions'(request) {
    const {from, to, club, page} = request.query;
    const sessions = listNewestFirst(getAccount(request).shotSessions)
      .filter(
        ({startedAt}) => !from || Date.parse(startedAt) >= Date.parse(from),
      )
      .filter(({startedAt}) => !to || Date.parse(startedAt) < Date.parse(to))
      .filter(({shots}) => !club || shots.some(shot => shot.club === club));
    return getPage(sessions, page);
  },
  'put /shot-sessions/{id}'(request) {
    const {id, body} = request;
    const account = getAccount(request);
    const session = {endedAt: null, ...body, id, userId: account.profile.id};
    return writeRecord(account, account.shotSessions, id, session);
  },
  'delete /shot-sessions/{id}'(request) {
    const account = getAccount(request);
    deleteRecord(account, account.shotSessions, 'shotSession', request.id);
  },
  'get /monitor-settings'(request) {
    const {monitorSettings, profile} = getAccount(request);
    return requireFound(monitorSettings.get(profile.id));
  },
  'put /monitor-settings'(request) {
    const account = getAccount(request);
    const {monitorSettings, profile} = account;
    return writeRecord(account, monitorSettings, profile.id, request.body);
  },
} satisfies Partial<Routes>;

import {randomUUID} from 'node:crypto';
import {IMAGE_BYTES} from '../testing/phoneActions';
import {
  createShotSession,
  drawLines,
  LEARNER,
  MONITOR_SETTINGS,
} from '../testing/sampleRecords';
import {
  createAccount,
  createVersion,
  getRefusal,
  type Account,
  type GetServer,
} from './contractClient';

const EARLIER = '2026-05-01T10:00:00.000Z';
const LATER = '2026-05-01T11:00:00.000Z';

export function defineRecordContract(getServer: GetServer): void {
  let account: Account;
  let id: string;
  let videoId: string;

  beforeEach(async () => {
    account = await createAccount(getServer(), LEARNER);
    [id, videoId] = [randomUUID(), randomUUID()];
  });

  const putDrawing = (shapeIds: string[], version = createVersion()) =>
    account.call('put', '/annotations/{id}', {
      id,
      body: {videoId, ...drawLines(0, ...shapeIds), ...version},
    });
  const listChanges = (cursor?: number) =>
    account.call('get', '/changes', {query: {cursor}});

  it('answers an older write with the stored record', async () => {
    await putDrawing(['later'], createVersion(LATER));

    const {shapes} = await putDrawing(['earlier'], createVersion(EARLIER));

    expect(shapes).toMatchObject([{id: 'later'}]);
  });

  it('lets the incoming write win a tie', async () => {
    await putDrawing(['first'], createVersion(LATER));

    const {shapes} = await putDrawing(['second'], createVersion(LATER));

    expect(shapes).toMatchObject([{id: 'second'}]);
  });

  it('caps updatedAt at its own clock', async () => {
    const {updatedAt} = await putDrawing(
      ['a'],
      createVersion('2999-01-01T00:00:00.000Z'),
    );

    expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('ignores a repeated mutation', async () => {
    const version = createVersion(LATER);
    await putDrawing(['first'], version);
    await putDrawing(['second'], createVersion(LATER));

    const {shapes} = await putDrawing(['first'], version);

    expect(shapes).toMatchObject([{id: 'second'}]);
  });

  it('stores a cleared drawing', async () => {
    await putDrawing(['a'], createVersion(EARLIER));

    await putDrawing([]);

    const {items} = await account.call('get', '/annotations', {
      query: {videoId},
    });
    expect(items).toMatchObject([{id, shapes: []}]);
  });

  it('refuses a write to a deleted record', async () => {
    await account.call('delete', '/annotations/{id}', {id});

    expect(await getRefusal(putDrawing(['a']))).toBe('410 record_deleted');
  });

  it('refuses a drawing on a deleted video', async () => {
    await account.call('delete', '/videos/{id}', {id: videoId});

    expect(await getRefusal(putDrawing(['a']))).toBe('410 record_deleted');
  });

  it("reports the deletion of a local video and of that video's drawings", async () => {
    await putDrawing(['a']);

    await account.call('delete', '/videos/{id}', {id: videoId});

    const {annotations, deletions} = await listChanges();
    expect(annotations).toEqual([]);
    expect(deletions).toContainEqual(
      expect.objectContaining({kind: 'video', id: videoId}),
    );
    expect(deletions).toContainEqual(
      expect.objectContaining({kind: 'annotation', id}),
    );
  });

  it('lists only the changes after a cursor', async () => {
    await putDrawing(['a']);
    const {cursor} = await listChanges();

    await account.call('put', '/monitor-settings', {
      body: {...MONITOR_SETTINGS, ...createVersion()},
    });

    expect(await listChanges(cursor)).toMatchObject({
      annotations: [],
      monitorSettings: MONITOR_SETTINGS,
      hasMore: false,
    });
  });

  it("does not list another account's changes", async () => {
    await putDrawing(['a']);
    const other = await createAccount(getServer(), LEARNER);

    expect((await other.call('get', '/changes')).annotations).toEqual([]);
  });

  it('returns an analysis document unchanged', async () => {
    const document = {version: 1, points: [{x: 0.125}]};

    await account.call('put', '/video-analyses/{id}', {
      id: videoId,
      body: {document, ...createVersion()},
    });

    expect((await listChanges()).analyses).toMatchObject([{videoId, document}]);
  });

  it('accepts a repeated saved image although its upload is attached', async () => {
    const uploadId = await account.upload(IMAGE_BYTES);
    const body = {
      uploadId,
      frameIndex: 3,
      createdAt: EARLIER,
      ...createVersion(),
    };
    await account.call('put', '/saved-images/{id}', {id, body});

    await account.call('put', '/saved-images/{id}', {id, body});

    expect((await account.call('get', '/saved-images')).items).toMatchObject([
      {id, videoId: null},
    ]);
  });

  it('filters shot sessions by club', async () => {
    for (const club of ['driver', '7i']) {
      const {id: sessionId, ...session} = createShotSession(randomUUID(), club);
      await account.call('put', '/shot-sessions/{id}', {
        id: sessionId,
        body: {...session, ...createVersion()},
      });
    }

    const {items} = await account.call('get', '/shot-sessions', {
      query: {club: 'driver'},
    });

    expect(items).toMatchObject([
      {shots: [{club: 'driver', clubSpeedMps: null}]},
    ]);
  });
}

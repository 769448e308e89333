import {createRequest} from 'data/api/createRequest';
import type {Schemas} from 'data/api/types';
import {randomUUID} from 'node:crypto';
import {IMAGE_BYTES} from '../testing/phoneActions';
import {COACH, LEARNER} from '../testing/sampleRecords';
import {
  createAccount,
  createClient,
  createVersion,
  getRefusal,
  type Account,
  type GetServer,
} from './contractClient';

const METADATA = {
  title: 'Driver',
  category: 'swing',
  source: 'phone',
  isPublic: false,
  createdAt: '2026-05-01T10:00:00.000Z',
} as const;

export function defineVideoContract(getServer: GetServer): void {
  let coach: Account;
  let id: string;

  beforeEach(async () => {
    coach = await createAccount(getServer(), COACH);
    id = randomUUID();
  });

  async function createVideo(
    fields: Partial<Schemas['VideoCreation']> = {},
    owner = coach,
  ) {
    const body = {
      id,
      ...METADATA,
      ...createVersion(),
      ...(await owner.uploadVideo()),
      ...fields,
    };
    return owner.call('post', '/videos', {body});
  }

  function appendByte(uploadId: string, offset: number) {
    return coach.send({
      ...createRequest('patch', '/uploads/{uploadId}', {id: uploadId}),
      data: new ArrayBuffer(1),
      headers: {
        'Tus-Resumable': '1.0.0',
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': offset,
      },
    });
  }

  it('refuses a chunk at the wrong offset', async () => {
    const uploadId = await coach.upload(IMAGE_BYTES);

    expect(await getRefusal(appendByte(uploadId, 1))).toBe(
      '409 upload_offset_mismatch',
    );
  });

  it("treats another account's upload as unknown", async () => {
    const other = await createAccount(getServer(), LEARNER);
    const uploadId = await other.upload(IMAGE_BYTES);

    expect(await getRefusal(appendByte(uploadId, 0))).toBe(
      '404 upload_not_found',
    );
    expect(await getRefusal(createVideo({uploadId}))).toBe(
      '422 upload_not_found',
    );
  });

  it('measures a video from its file', async () => {
    expect(await createVideo()).toMatchObject({
      durationMs: 10_000,
      fps: 30,
      width: 320,
      height: 180,
    });
  });

  it('refuses a file that is not a video', async () => {
    const uploadId = await coach.upload(IMAGE_BYTES);

    expect(await getRefusal(createVideo({uploadId}))).toBe(
      '422 unsupported_media',
    );
  });

  it('writes only the metadata when a video is registered again', async () => {
    await createVideo();

    const video = await createVideo({title: 'Renamed', uploadId: 'ignored'});

    expect(video).toMatchObject({title: 'Renamed', durationMs: 10_000});
  });

  it('serves a file without credentials', async () => {
    const {thumbUrl} = await createVideo();

    const {data} = await createClient(getServer()).send<Uint8Array>({
      url: thumbUrl,
      responseType: 'arraybuffer',
    });

    expect(Buffer.from(data)).toEqual(IMAGE_BYTES);
  });

  it('has no metadata to update before a backup', async () => {
    const request = coach.call('put', '/videos/{id}', {
      id,
      body: {...METADATA, ...createVersion()},
    });

    expect(await getRefusal(request)).toBe('404 not_found');
  });

  it('keeps a private video out of the library', async () => {
    await createVideo();

    expect(
      await getRefusal(
        createClient(getServer()).call('get', '/videos/{id}', {id}),
      ),
    ).toBe('404 not_found');
  });

  it('lets a visitor find a published video by the start of a word', async () => {
    await createVideo({title: 'Zigzag drill', isPublic: true});

    const {items} = await createClient(getServer()).call('get', '/videos', {
      query: {category: 'swing', query: 'zig'},
    });

    expect(items).toMatchObject([{id, coach: {nickname: 'Cora'}}]);
  });

  it('lists a published video on the coach page', async () => {
    await createVideo({isPublic: true});

    const {items} = await createClient(getServer()).call(
      'get',
      '/coaches/{id}',
      {id: coach.id},
    );

    expect(items).toMatchObject([{kind: 'teaching', id}]);
  });

  it('does not let a learner publish', async () => {
    const learner = await createAccount(getServer(), LEARNER);

    expect(await getRefusal(createVideo({isPublic: true}, learner))).toBe(
      '403 coach_role_required',
    );
  });

  it('reserves Pro Swings', async () => {
    const request = createVideo({isPublic: true, category: 'proSwings'});

    expect(await getRefusal(request)).toBe('403 category_reserved');
  });
}

import {fixtures} from '../../../dev/fixtures/fixtures';
import {createSystemFfmpeg} from '../../../dev/node/systemFfmpeg';
import {
  inspectStoredFile,
  listIndexes,
  storeFixture,
} from '../../../dev/testing/media/contractSupport';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';
import {
  createNativeVideoEditor,
  type VideoTrimLibrary,
} from './createNativeVideoEditor';

const getEncoderName = (args: string[]) => args[args.indexOf('-c:v') + 1];

function createLibrary(overrides: Partial<VideoTrimLibrary>): VideoTrimLibrary {
  return {
    ...createSystemFfmpeg(),
    getFrameAt: () => Promise.reject(new Error('Failed to extract frame')),
    ...overrides,
  };
}

it("falls back to the software encoder when Android's hardware encoders fail", () =>
  runOnPhoneCode(async ({fileStore}) => {
    const system = createSystemFfmpeg();
    const executeFfmpeg = jest.fn((id: string, args: string[]) =>
      getEncoderName(args).endsWith('_mediacodec')
        ? Promise.reject(new Error('MediaCodec configure failed'))
        : system.executeFfmpeg(id, args),
    );
    const editor = createNativeVideoEditor(
      createLibrary({executeFfmpeg}),
      'android',
      fileStore,
    );
    const video = await storeFixture(fileStore, fixtures.rotation90);

    await editor.clip({
      video,
      range: {startFrameIndex: 37, endFrameIndex: 121},
      outputPath: 'clip.mp4',
    });

    const encoderNames = executeFfmpeg.mock.calls.map(([, args]) =>
      getEncoderName(args),
    );
    expect(encoderNames).toEqual([
      'h264_mediacodec',
      'hevc_mediacodec',
      'mpeg4',
    ]);
    expect(
      (await inspectStoredFile(fileStore, 'clip.mp4')).frameIndexes,
    ).toEqual(listIndexes(37, 85));
  }));

it('keeps thumbnails apart although the library reuses its output name', () =>
  runOnPhoneCode(async ({fileStore}) => {
    const getFrameAt: VideoTrimLibrary['getFrameAt'] = async (
      _url,
      options,
    ) => {
      await fileStore.writeText('cache/frame.jpg', `${options?.time} ms`);
      return {outputPath: fileStore.getUri('cache/frame.jpg')};
    };
    const editor = createNativeVideoEditor(
      createLibrary({getFrameAt}),
      'ios',
      fileStore,
    );
    const video = await storeFixture(fileStore, fixtures.landscape);

    await Promise.all([
      editor.createThumbnail({video, frameIndex: 30, outputPath: 'a.jpg'}),
      editor.createThumbnail({video, frameIndex: 60, outputPath: 'b.jpg'}),
    ]);

    expect([
      await fileStore.readText('a.jpg'),
      await fileStore.readText('b.jpg'),
    ]).toEqual(['1000 ms', '2000 ms']);
  }));

it("makes the thumbnail with FFmpeg when the system's decoder fails", () =>
  runOnPhoneCode(async ({fileStore}) => {
    const editor = createNativeVideoEditor(createLibrary({}), 'ios', fileStore);
    const video = await storeFixture(fileStore, fixtures.landscape);

    await editor.createThumbnail({video, frameIndex: 45, outputPath: 'a.jpg'});

    expect((await inspectStoredFile(fileStore, 'a.jpg')).frameIndexes).toEqual([
      45,
    ]);
  }));

import assert from 'node:assert/strict';

import type {VideoFile} from 'features/media/videoFile';
import {openVideoFile} from 'services/video-file/openVideoFile';

import {fixtures} from '../../fixtures/fixtures';
import {
  assertClose,
  type Contract,
  type ContractServices,
  generateFile,
  inspectStoredFile,
  listIndexes,
  storeFixture,
  storeOverlay,
  storeVideo,
  trimWithEditList,
} from './contractSupport';
import {findRedBounds, inspectFile} from './inspectMedia';

const outputPath = 'videos/output.mp4';
const stillPath = 'images/output.jpg';
const {rotation0, rotation90, rotation180, rotation270} = fixtures;

async function clip(
  {fileStore, videoEditor}: ContractServices,
  video: VideoFile,
  startFrameIndex: number,
  endFrameIndex: number,
) {
  await videoEditor.clip({
    video,
    outputPath,
    range: {startFrameIndex, endFrameIndex},
  });
  return inspectStoredFile(fileStore, outputPath);
}

const clipCases: Contract = {
  'clipping frames 37 to 121 gives 85 frames from frame 37': async services => {
    const video = await storeFixture(services.fileStore, fixtures.portrait);
    assert.deepEqual(
      (await clip(services, video, 37, 121)).frameIndexes,
      listIndexes(37, 85),
    );
  },
  'a clip can start one frame before a keyframe that is 5 s from the last':
    async services => {
      const video = await storeFixture(
        services.fileStore,
        fixtures.sparseKeyframes,
      );
      assert.deepEqual(
        (await clip(services, video, 2399, 2402)).frameIndexes,
        [2399, 2400, 2401, 2402],
      );
    },
  'a clip can be the last frame alone': async services => {
    const video = await storeFixture(services.fileStore, fixtures.landscape);
    assert.deepEqual(
      (await clip(services, video, 299, 299)).frameIndexes,
      [299],
    );
  },
  'a clip keeps the intervals of a variable frame rate': async services => {
    const video = await storeFixture(
      services.fileStore,
      fixtures.variableFrameRate,
    );
    const {timestampsMs} = await clip(services, video, 178, 182);
    assertClose(timestampsMs, [0, 16.67, 33.33, 100, 166.67], 0.1);
  },
  'a clip counts frames from the start of an edit list': async services => {
    const video = await storeVideo(
      services.fileStore,
      trimWithEditList(fixtures.portrait),
    );
    assert.deepEqual(
      (await clip(services, video, 0, 29)).frameIndexes,
      listIndexes(37, 30),
    );
  },
  'a clip keeps the sound of its range': async services => {
    const video = await storeFixture(
      services.fileStore,
      fixtures.audioAndLocation,
    );
    assertClose(
      [(await clip(services, video, 30, 89)).audioDurationMs ?? 0],
      [2000],
      70,
    );
  },
};

const rotationCases: Contract = Object.fromEntries(
  [rotation0, rotation90, rotation180, rotation270].flatMap(fixture =>
    (['createReviewRendition', 'copyWithoutMetadata'] as const).map(method => [
      `240 fps rotated by ${fixture.rotationDeg} stays upright through clip and ${method}`,
      async (services: ContractServices) => {
        const {fileStore, videoEditor} = services;
        await clip(services, await storeFixture(fileStore, fixture), 37, 121);
        const video = await openVideoFile(fileStore, outputPath);
        await videoEditor[method]({video, outputPath: 'upload.mp4'});

        const upload = await inspectStoredFile(fileStore, 'upload.mp4');
        assert.deepEqual(upload.size, {width: 180, height: 320});
        assert.deepEqual(upload.frameIndexes, listIndexes(37, 85));
        assertClose(upload.timestampsMs, listIndexes(0, 85, 1000 / 240), 0.1);
      },
    ]),
  ),
);

const locationCases: Contract = Object.fromEntries(
  (['createReviewRendition', 'copyWithoutMetadata', 'mirror'] as const).map(
    method => [
      `${method} removes the location`,
      async ({fileStore, videoEditor}: ContractServices) => {
        assert.equal(
          inspectFile(fixtures.audioAndLocation.path).hasLocation,
          true,
        );
        const video = await storeFixture(fileStore, fixtures.audioAndLocation);
        await videoEditor[method]({video, outputPath});
        assert.equal(
          (await inspectStoredFile(fileStore, outputPath)).hasLocation,
          false,
        );
      },
    ],
  ),
);

const pictureCases: Contract = {
  'a copy keeps the rotation of its source': async ({
    fileStore,
    videoEditor,
  }) => {
    await videoEditor.copyWithoutMetadata({
      video: await storeFixture(fileStore, rotation90),
      outputPath,
    });
    assert.deepEqual(
      (await inspectStoredFile(fileStore, outputPath)).frameIndexes,
      listIndexes(0, 240),
    );
  },
  'a copy has the frames that an edit list shows, and at most three after them':
    async ({fileStore, videoEditor}) => {
      const video = await storeVideo(
        fileStore,
        trimWithEditList(fixtures.portrait),
      );
      await videoEditor.copyWithoutMetadata({video, outputPath});
      const {frameIndexes} = await inspectStoredFile(fileStore, outputPath);
      assert.deepEqual(frameIndexes.slice(0, 30), listIndexes(37, 30));
      assert.ok(frameIndexes.length <= 33, `${frameIndexes.length} frames`);
    },
  'a review rendition has a shorter side of 1080 px': async ({
    fileStore,
    videoEditor,
  }) => {
    const source = ['-f', 'lavfi', '-i', 'color=gray:s=1440x2560:d=0.1'];
    const video = await storeVideo(fileStore, generateFile('mp4', source));
    await videoEditor.createReviewRendition({video, outputPath});
    assert.deepEqual((await inspectStoredFile(fileStore, outputPath)).size, {
      width: 1080,
      height: 1920,
    });
  },
  'mirroring flips a rotated video left to right': async ({
    fileStore,
    videoEditor,
  }) => {
    await videoEditor.mirror({
      video: await storeFixture(fileStore, rotation90),
      outputPath,
    });
    const {pictures} = await inspectStoredFile(fileStore, outputPath);
    // Frame 1 has one white block, whose centre is at (29, 74) before the flip.
    assertClose([pictures[1][(74 * 180 + 151) * 3]], [255], 20);
  },
  'a still is the exact frame, upright and at full size': async ({
    fileStore,
    videoEditor,
  }) => {
    const video = await storeFixture(fileStore, rotation270);
    await videoEditor.extractStill({
      video,
      frameIndex: 119,
      outputPath: stillPath,
    });
    const {frameIndexes, size} = await inspectStoredFile(fileStore, stillPath);
    assert.deepEqual(
      {frameIndexes, size},
      {frameIndexes: [119], size: {width: 180, height: 320}},
    );
  },
  'a still is scaled to maxSidePx': async ({fileStore, videoEditor}) => {
    const video = await storeFixture(fileStore, fixtures.landscape);
    await videoEditor.extractStill({
      video,
      frameIndex: 0,
      maxSidePx: 160,
      outputPath: stillPath,
    });
    assert.deepEqual((await inspectStoredFile(fileStore, stillPath)).size, {
      width: 160,
      height: 90,
    });
  },
  'a still has its overlay within 2 px': async ({fileStore, videoEditor}) => {
    const video = await storeFixture(fileStore, rotation90);
    const overlayPath = await storeOverlay(fileStore, 100);
    await videoEditor.extractStill({
      video,
      frameIndex: 70,
      overlayPath,
      outputPath: stillPath,
    });
    const bounds = findRedBounds(
      await inspectStoredFile(fileStore, stillPath),
      0,
    );
    assertClose(Object.values(bounds ?? {}), [50, 280, 70, 300], 2);
  },
  'each exported overlay is on exactly its frames, within 2 px': async ({
    fileStore,
    videoEditor,
  }) => {
    const video = await storeFixture(fileStore, rotation90);
    const createOverlay = async (
      startFrameIndex: number,
      endFrameIndex: number,
      left: number,
    ) => ({
      range: {startFrameIndex, endFrameIndex},
      imagePath: await storeOverlay(fileStore, left),
    });
    const overlays = [
      await createOverlay(10, 11, 100),
      await createOverlay(12, 12, 200),
      await createOverlay(13, 13, 100),
      await createOverlay(239, 239, 300),
    ];
    await videoEditor.renderOverlays({video, overlays, outputPath});

    const exported = await inspectStoredFile(fileStore, outputPath);
    const drawnIndexes = listIndexes(0, 240).filter(index =>
      findRedBounds(exported, index),
    );
    assert.deepEqual(exported.frameIndexes, listIndexes(0, 240));
    assert.deepEqual(drawnIndexes, [10, 11, 12, 13, 239]);
    const lefts = drawnIndexes.map(
      index => findRedBounds(exported, index)?.left ?? 0,
    );
    assertClose(lefts, [50, 50, 100, 50, 150], 2);
  },
  'an overlay that changes on every frame keeps step with a variable frame rate':
    async ({fileStore, videoEditor}) => {
      const video = await storeFixture(fileStore, fixtures.variableFrameRate);
      const imagePaths = [
        await storeOverlay(fileStore, 100),
        await storeOverlay(fileStore, 200),
      ];
      const overlays = listIndexes(0, 270).map(index => ({
        range: {startFrameIndex: index, endFrameIndex: index},
        imagePath: imagePaths[index % 2],
      }));
      await videoEditor.renderOverlays({video, overlays, outputPath});

      const exported = await inspectStoredFile(fileStore, outputPath);
      assertClose(
        exported.pictures.map(
          (_, index) => findRedBounds(exported, index)?.left ?? 0,
        ),
        listIndexes(0, 270).map(index => (index % 2 === 0 ? 50 : 100)),
        2,
      );
    },
  'a cancelled edit leaves no output': async ({fileStore, videoEditor}) => {
    const video = await storeFixture(fileStore, fixtures.landscape);
    const edit = videoEditor.mirror({
      video,
      outputPath,
      signal: AbortSignal.abort(),
    });
    await assert.rejects(edit, {code: 'cancelled'});
    assert.equal(await fileStore.exists(outputPath), false);
  },
};

export const videoEditorContract: Contract = {
  ...clipCases,
  ...rotationCases,
  ...locationCases,
  ...pictureCases,
};

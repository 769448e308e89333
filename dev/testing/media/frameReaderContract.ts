import assert from 'node:assert/strict';

import type {FrameBatch, FrameRequest} from 'services/frame-reader/FrameReader';

import {fixtures} from '../../fixtures/fixtures';
import {decodeFrameIndex} from '../../fixtures/frameIndexPattern';
import {
  assertClose,
  type Contract,
  type ContractServices,
  listIndexes,
  storeFixture,
  storeVideo,
  trimWithEditList,
} from './contractSupport';

const size = {width: 45, height: 80};

async function readAll({frameReader}: ContractServices, request: FrameRequest) {
  const batches: FrameBatch[] = [];
  await frameReader.readFrames(request, batch => {
    batches.push(batch);
  });
  const frames = batches.flatMap(batch => batch.frames);
  return {
    frames,
    reportedIndexes: batches.flatMap(batch => batch.frameIndexes),
    shownIndexes: frames.map(frame => decodeFrameIndex(frame.pixels, frame)),
  };
}

const toRange = (startFrameIndex: number, endFrameIndex: number) => ({
  startFrameIndex,
  endFrameIndex,
});

export const frameReaderContract: Contract = {
  'reads each frame of a variable frame rate once': async services => {
    const video = await storeFixture(
      services.fileStore,
      fixtures.variableFrameRate,
    );
    const {shownIndexes} = await readAll(services, {
      video,
      size,
      range: toRange(0, 269),
    });
    assert.deepEqual(shownIndexes, listIndexes(0, 270));
  },
  'reads every third frame of a rotated video, upright': async services => {
    const video = await storeFixture(services.fileStore, fixtures.rotation90);
    const result = await readAll(services, {
      video,
      size,
      range: toRange(119, 130),
      stride: 3,
    });
    assert.deepEqual(result.shownIndexes, [119, 122, 125, 128]);
    assert.deepEqual(result.reportedIndexes, [119, 122, 125, 128]);
  },
  'reads a range that spans several batches': async services => {
    const video = await storeFixture(
      services.fileStore,
      fixtures.sparseKeyframes,
    );
    const {shownIndexes} = await readAll(services, {
      video,
      size,
      range: toRange(1100, 4499),
    });
    assert.deepEqual(shownIndexes, listIndexes(1100, 3400));
  },
  'counts frames from the start of an edit list': async services => {
    const video = await storeVideo(
      services.fileStore,
      trimWithEditList(fixtures.portrait),
    );
    const {shownIndexes} = await readAll(services, {
      video,
      size,
      range: toRange(24, 29),
    });
    assert.deepEqual(shownIndexes, listIndexes(61, 6));
  },
  'crops the upright picture to full-range luma': async services => {
    const video = await storeFixture(services.fileStore, fixtures.rotation270);
    // Inside the block of the lowest bit, which is white on odd frames.
    const crop = {x: 0.11, y: 0.19, width: 0.1, height: 0.08};
    const {frames} = await readAll(services, {
      video,
      crop,
      size: {width: 2, height: 1},
      range: toRange(0, 1),
    });
    assertClose(
      frames.flatMap(frame => [...frame.pixels]),
      [0, 0, 255, 255],
      6,
    );
  },
  'rejects a cancelled read': async services => {
    const video = await storeFixture(services.fileStore, fixtures.landscape);
    const read = readAll(services, {
      video,
      size,
      range: toRange(0, 9),
      signal: AbortSignal.abort(),
    });
    await assert.rejects(read, {code: 'cancelled'});
  },
};

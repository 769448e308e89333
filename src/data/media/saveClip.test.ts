import {selectDrawings} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';

import {createShape} from '../../../dev/fakes/drawing/shapes';
import {fixtures} from '../../../dev/fixtures/fixtures';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  type ContractServices,
  storeFixture,
} from '../../../dev/testing/media/contractSupport';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';
import {importVideoFile} from './importVideoFile';
import {resolveVideoFile} from './resolveVideoFile';
import {saveClip} from './saveClip';

const dial = createShape('dial', [
  [0.5, 0.5],
  [0.5, 0.25],
]);

async function clipVideoWithDial(services: ContractServices) {
  const {store} = await createTestStore(services);
  const {path} = await storeFixture(services.fileStore, fixtures.landscape);
  const {id: videoId} = await store.dispatch(
    importVideoFile({
      path,
      source: 'camera',
      title: 'Putt',
      category: 'putting',
    }),
  );
  store.dispatch(
    saveDrawing(videoId, {frameIndex: 67, timestampMs: 2233, shapes: [dial]}),
  );
  const video = await store.dispatch(resolveVideoFile({kind: 'own', videoId}));
  const range = {startFrameIndex: 37, endFrameIndex: 121};
  const clip = await store.dispatch(saveClip({videoId, video, range}));
  return {videoId, clip, drawings: selectDrawings(store.getState(), clip.id)};
}

it("adds a clip that names its parent and keeps the parent's category", () =>
  runOnPhoneCode(async services => {
    const {videoId, clip} = await clipVideoWithDial(services);

    expect(clip).toMatchObject({
      parentVideoId: videoId,
      source: 'clip',
      title: 'Putt (clip)',
      category: 'putting',
      durationMs: 2833,
    });
  }));

it('carries a drawing over to the same picture in the clip', () =>
  runOnPhoneCode(async services => {
    const {drawings} = await clipVideoWithDial(services);

    expect(drawings).toMatchObject([
      {frameIndex: 30, timestampMs: expect.closeTo(1000), shapes: [dial]},
    ]);
  }));

import type {AppStore} from 'data/store/types';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {drawLines} from '../../../dev/testing/sampleRecords';
import {selectAnnotations, selectDrawings} from './annotationSelectors';
import {annotationsStored} from './annotationsSlice';
import {saveDrawing} from './saveDrawing';

const VIDEO_ID = 'video';

let store: AppStore;

beforeEach(async () => {
  ({store} = await createTestStore());
});

const draw = (frameIndex: number, ...shapeIds: string[]) =>
  store.dispatch(saveDrawing(VIDEO_ID, drawLines(frameIndex, ...shapeIds)));
const getDrawings = () => selectDrawings(store.getState(), VIDEO_ID);

it('lists drawings in frame order', () => {
  [30, 4, 100].forEach(frameIndex => draw(frameIndex, 'a'));

  expect(getDrawings().map(drawing => drawing.frameIndex)).toEqual([
    4, 30, 100,
  ]);
});

it("replaces the shapes of a frame's one annotation", () => {
  draw(4, 'a');

  draw(4, 'b');

  expect(selectAnnotations(store.getState(), VIDEO_ID)).toMatchObject([
    {shapes: [{id: 'b'}]},
  ]);
});

it('does not list a cleared frame', () => {
  draw(4, 'a');

  draw(4);

  expect(getDrawings()).toEqual([]);
});

it('removes a shape that a second annotation on the frame held', () => {
  draw(4, 'a');
  const [annotation] = selectAnnotations(store.getState(), VIDEO_ID);
  store.dispatch(
    annotationsStored([{...annotation, ...drawLines(4, 'b'), id: 'second'}]),
  );

  draw(4, 'a');

  expect(getDrawings()).toMatchObject([{shapes: [{id: 'a'}]}]);
});

it("keeps a video's drawings identical when another video is drawn on", () => {
  draw(4, 'a');
  const drawings = getDrawings();

  store.dispatch(saveDrawing('other video', drawLines(0, 'b')));

  expect(getDrawings()).toBe(drawings);
});

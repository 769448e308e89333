import {act, fireEvent, screen} from '@testing-library/react-native';
import {VideoWorkspace} from 'components/VideoWorkspace';
import {saveDrawing} from 'data/annotations/saveDrawing';
import type {Shape} from 'features/drawing/types';
import {MediaError} from 'features/media/mediaError';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {
  createDrawing,
  createShapeGrid,
} from '../../../dev/fakes/drawing/shapes';
import {createFakeVideoFile} from '../../../dev/fakes/media/frameTables';
import {renderVideoScreen} from '../../../dev/testing/renderVideoScreen';
import {AnalyserWorkspace} from './AnalyserWorkspace';

const video = createFakeVideoFile();
const reference = {kind: 'own', videoId: 'video'} as const;

/** Opens on frame 0, with `shapes` on frame 80. */
function renderAnalyser(shapes: Shape[] = []) {
  return renderVideoScreen(
    <AnalyserWorkspace reference={reference} video={video} title="Driver" />,
    dispatch => dispatch(saveDrawing('video', createDrawing(80, shapes))),
  );
}

async function dragRuler(frameCount: number) {
  const ruler = createGestureController('frame-ruler');
  await act(async () => {
    ruler.begin({absoluteX: 300});
    ruler.activate({absoluteX: 298});
  });
  for (let step = 1; step <= frameCount; step++) {
    await act(async () => ruler.update({absoluteX: 300 - step * 8}));
  }
  await act(async () => ruler.end());
}

const getRuler = () => screen.getByLabelText('Frame ruler');

describe('dragging the ruler', () => {
  it('keeps one seek in flight, then seeks to the newest frame', async () => {
    const {seekTargets, finishSeek} = await renderAnalyser();

    await dragRuler(20);
    await finishSeek();

    expect(seekTargets).toEqual([1, 20]);
  });

  it('re-renders neither the screen, the toolbar nor the shapes', async () => {
    await renderAnalyser(createShapeGrid(40));
    // An element receives a new props object whenever its owner renders.
    const getProps = () => [
      screen.UNSAFE_getByType(VideoWorkspace).props,
      screen.getByLabelText('Drawing tools').props,
      screen.getByLabelText(/^Picture with/).props,
    ];
    const propsBefore = getProps();

    await dragRuler(20);

    expect(screen.getByText('frame 20')).toBeOnTheScreen();
    expect(
      getProps().map((props, index) => props === propsBefore[index]),
    ).toEqual([true, true, true]);
  });

  it('gives one haptic tick per frame', async () => {
    const {hapticKinds} = await renderAnalyser();

    await dragRuler(3);

    expect(hapticKinds).toEqual(['selection', 'selection', 'selection']);
  });
});

it('shows all 200 shapes of a frame', async () => {
  await renderAnalyser(createShapeGrid(40));

  await dragRuler(80);

  expect(screen.getByLabelText(/^Picture with 200 drawings/)).toBeOnTheScreen();
});

it('moves one frame per screen reader adjustment', async () => {
  await renderAnalyser();

  for (const actionName of ['increment', 'increment', 'decrement']) {
    fireEvent(getRuler(), 'accessibilityAction', {nativeEvent: {actionName}});
  }

  expect(getRuler()).toHaveAccessibilityValue({text: 'Frame 1 of 89'});
});

it('waits for each seek while a step button is held', async () => {
  const {seekTargets, finishSeek} = await renderAnalyser();
  jest.useFakeTimers();

  fireEvent(screen.getByLabelText('Next frame'), 'longPress');
  for (let seekCount = 0; seekCount < 3; seekCount++) {
    act(() => jest.advanceTimersByTime(500));
    await finishSeek();
  }
  screen.unmount();
  jest.useRealTimers();

  expect(seekTargets).toEqual([1, 2, 3]);
});

it('mutes the sound in slow motion', async () => {
  const {getSurfaceProps} = await renderAnalyser();

  fireEvent.press(screen.getByLabelText('Speed: 1×'));
  fireEvent.press(screen.getByLabelText('0.25×'));

  expect(getSurfaceProps()?.isMuted).toBe(true);
});

it('offers Retry when the surface reports an error', async () => {
  const {getSurfaceProps} = await renderAnalyser();

  act(() =>
    getSurfaceProps()?.onError?.(
      new MediaError('processingFailed', 'decoder lost'),
    ),
  );

  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

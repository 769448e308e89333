import {selectDrawings} from 'data/annotations/annotationSelectors';
import {saveDrawing} from 'data/annotations/saveDrawing';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {getFramePosition} from 'features/playback/framePosition';
import type {Player} from 'features/playback/types';
import {useDrawingEditor, type DrawingEditor} from './useDrawingEditor';
import type {DrawingTools} from './useDrawingTools';

/** An editor over the user's own drawings on a video. Each finished edit is stored at once. */
export function useStoredDrawingEditor(
  videoId: string,
  player: Player,
  tools?: DrawingTools,
): DrawingEditor {
  const dispatch = useAppDispatch();
  return useDrawingEditor({
    drawings: useAppSelector(state => selectDrawings(state, videoId)),
    onChange: drawing => dispatch(saveDrawing(videoId, drawing)),
    getFrame: () => getFramePosition(player),
    tools,
  });
}

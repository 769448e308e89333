import {measureShape} from 'features/drawing/geometry';
import {findShapeAt} from 'features/drawing/hitTesting';
import {DEFAULT_STROKE_WIDTH, DRAWING_COLORS} from 'features/drawing/palette';
import {
  applyShapeDrag,
  isLargeEnough,
  startShapeDrag,
  type ShapeDrag,
} from 'features/drawing/shapeDrag';
import type {Shape} from 'features/drawing/types';
import type {Point} from 'features/geometry/types';
import type {Projection} from 'features/viewport/projection';
import {useState} from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from 'services/ServicesContext';
import type {DrawingStageProps} from './types';
import type {StageZoom} from './useStageZoom';

const MIN_DRAG_DISTANCE = 4;

type Options = Pick<
  DrawingStageProps,
  'editor' | 'pictureSize' | 'onTouchStart' | 'onEditStart'
> & {
  editableShapes: readonly Shape[];
  selectedShape: Shape | null;
  projection: Projection;
  zoom: StageZoom;
};

/** One finger: a tap selects, and a drag edits a shape or else pans the picture. */
export function useShapeGestures({
  editor,
  pictureSize,
  editableShapes,
  selectedShape,
  projection,
  zoom,
  onTouchStart,
  onEditStart,
}: Options) {
  const {haptics} = useServices();
  const {panPicture, settleZoom} = zoom;
  const [activeDrag, setActiveDrag] = useState<ShapeDrag | null>(null);
  const drag = useSharedValue<ShapeDrag | null>(null);
  const draftShape = useSharedValue<Shape | null>(null);
  const newShape: Shape | null = editor.tool && {
    id: '',
    type: editor.tool,
    points: [],
    color: DRAWING_COLORS[editor.colorName],
    strokeWidth: DEFAULT_STROKE_WIDTH,
  };

  function reportTouchStart() {
    onTouchStart?.();
  }

  function startEdit(startedDrag: ShapeDrag) {
    onEditStart?.();
    setActiveDrag(startedDrag);
  }

  function finishEdit(kind: ShapeDrag['kind'], shape: Shape | null) {
    setActiveDrag(null);
    // A shape that was drawn while zoomed in can be tiny, and must still be movable.
    if (shape && (kind === 'move' || isLargeEnough(shape, projection))) {
      const save = kind === 'create' ? editor.addShape : editor.updateShape;
      save(measureShape(shape, pictureSize));
      haptics.trigger('impact');
    }
  }

  function selectShapeAt(touch: Point) {
    const shape = findShapeAt(editableShapes, touch, projection);
    editor.selectShape(shape?.id ?? null);
    if (shape) {
      haptics.trigger('selection');
    }
  }

  const followFinger = (activeShapeDrag: ShapeDrag, {x, y}: Point) => {
    'worklet';
    draftShape.set(applyShapeDrag(activeShapeDrag, {x, y}, projection));
  };

  // A pan's translation omits the activation distance, so the drag starts from onBegin's position.
  const panGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    simultaneousWith: [zoom.pinchGesture, zoom.twoFingerPanGesture],
    onBegin: ({x, y}) => {
      drag.set(startShapeDrag({selectedShape, newShape}, {x, y}, projection));
      scheduleOnRN(reportTouchStart);
    },
    onActivate: event => {
      const startedDrag = drag.get();
      if (startedDrag) {
        followFinger(startedDrag, event);
        scheduleOnRN(startEdit, startedDrag);
      }
    },
    onUpdate: event => {
      const currentDrag = drag.get();
      if (event.numberOfPointers > 1) {
        // iOS keeps an active pan when a second finger arrives. That finger starts a pinch.
        drag.set(null);
      } else if (currentDrag) {
        followFinger(currentDrag, event);
      } else {
        panPicture(event);
      }
    },
    onDeactivate: ({canceled}) => {
      const endedDrag = canceled ? null : drag.get();
      const shape = endedDrag && draftShape.get();
      scheduleOnRN(finishEdit, endedDrag?.kind ?? 'move', shape);
      if (!endedDrag) {
        settleZoom();
      }
    },
  });

  const tapGesture = useTapGesture({
    enabled: !editor.isReadOnly,
    maxDistance: MIN_DRAG_DISTANCE * 2,
    simultaneousWith: zoom.doubleTapGesture,
    onActivate: ({x, y}) => {
      scheduleOnRN(selectShapeAt, {x, y});
    },
  });

  const gesture = useCompetingGestures(
    panGesture,
    tapGesture,
    zoom.doubleTapGesture,
  );
  return {gesture, activeDrag, draftShape};
}

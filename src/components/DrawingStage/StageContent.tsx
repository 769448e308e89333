import {Chip} from 'components/Chip';
import type {Size} from 'features/geometry/types';
import {fitPicture} from 'features/viewport/projection';
import {applyZoom} from 'features/viewport/zoom';
import {t} from 'i18n';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useMemo} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {describeShapes} from './describeShapes';
import {DraftShape} from './DraftShape';
import {Magnifier} from './Magnifier';
import {getPictureStyle} from './pictureStyle';
import {ShapeLayer} from './ShapeLayer';
import {styles} from './styles';
import type {DrawingStageProps} from './types';
import {useShapeGestures} from './useShapeGestures';
import {useStageShapes} from './useStageShapes';
import {useStageZoom} from './useStageZoom';
import {ZoomLayer} from './ZoomLayer';

export function StageContent({
  stageSize,
  isMirrored = false,
  isZoomEnabled = true,
  isFreelyMovable = false,
  ...props
}: DrawingStageProps & {stageSize: Size}) {
  const {width, height} = props.pictureSize;
  const fitted = useMemo(
    () => fitPicture({width, height}, stageSize, isMirrored),
    [width, height, stageSize, isMirrored],
  );
  const zoom = useStageZoom({
    fitted,
    stageSize,
    isZoomEnabled,
    isFreelyMovable,
    defaultFraming: props.defaultFraming,
    onZoomedChange: props.onZoomedChange,
  });
  const {liveZoom, settledZoom} = zoom;
  const projection = useMemo(
    () => applyZoom(fitted, settledZoom),
    [fitted, settledZoom],
  );
  const shapes = useStageShapes(
    props.editor,
    props.backgroundDrawings,
    props.frameIndex,
  );
  const {gesture, activeDrag, draftShape} = useShapeGestures({
    ...props,
    ...shapes,
    projection,
    zoom,
  });
  const zoomGesture = useSimultaneousGestures(
    zoom.pinchGesture,
    zoom.twoFingerPanGesture,
  );
  const pictureStyle = getPictureStyle(fitted);
  const draftProps = {draftShape, projection, stageSize};

  return (
    <GestureDetector gesture={zoomGesture}>
      <View collapsable={false} style={styles.fill}>
        <ZoomLayer zoom={liveZoom} stageSize={stageSize}>
          <View testID="picture" style={[styles.passive, pictureStyle]}>
            {props.picture}
          </View>
        </ZoomLayer>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={describeShapes([
              ...shapes.backgroundShapes,
              ...shapes.editableShapes,
            ])}
            style={styles.fill}
          />
        </GestureDetector>
        <ZoomLayer zoom={liveZoom} stageSize={stageSize}>
          <View
            style={[
              styles.passThrough,
              pictureStyle,
              isMirrored && styles.mirrored,
            ]}>
            {props.renderOverlay?.({
              size: {width: fitted.width, height: fitted.height},
              zoomScale: settledZoom.scale,
            })}
          </View>
          <ShapeLayer
            {...shapes}
            hiddenShapeId={activeDrag?.shape.id}
            projection={projection}
            settledZoom={settledZoom}
            stageSize={stageSize}
          />
        </ZoomLayer>
        {activeDrag && <DraftShape shape={activeDrag.shape} {...draftProps} />}
        {activeDrag && activeDrag.kind !== 'move' && props.magnifiedPicture && (
          <Magnifier
            pointIndex={activeDrag.pointIndex}
            color={activeDrag.shape.color}
            {...draftProps}>
            {props.magnifiedPicture}
          </Magnifier>
        )}
        {!zoom.isDefaultZoom && (
          <View style={styles.zoomReset}>
            <Chip
              variant="scrim"
              icon={ZoomOut}
              label={`${settledZoom.scale.toFixed(1)}×`}
              accessibilityLabel={t('analyser.resetZoom')}
              onPress={zoom.resetZoom}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

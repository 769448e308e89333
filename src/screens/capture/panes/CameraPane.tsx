import {Chip} from 'components/Chip';
import {DrawingStage, type OverlayLayout} from 'components/DrawingStage';
import {ToolRail} from 'components/ToolRail';
import {applyFrameDrawing} from 'features/drawing/frameDrawings';
import type {FrameDrawing} from 'features/drawing/types';
import {useDrawingEditor} from 'hooks/useDrawingEditor';
import {t} from 'i18n';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {View} from 'react-native';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {BallRegionFrame} from './BallRegionFrame';
import {CameraNotice} from './CameraNotice';
import {LivePicture} from './LivePicture';
import {styles} from './styles';

const INITIAL_PICTURE_SIZE = {width: 1280, height: 720};

export function CameraPane({viewModel}: {viewModel: CaptureViewModel}) {
  const {camera, ballWatch, navigation} = viewModel;
  const isSplit = viewModel.mode === 'both';
  const [pictureSize, setPictureSize] = useState(INITIAL_PICTURE_SIZE);
  // Guides on the live view outlast a reconnect, and are not stored.
  const [drawings, setDrawings] = useState<readonly FrameDrawing[]>([]);
  const editor = useDrawingEditor({
    drawings,
    isReadOnly: isSplit,
    onChange: drawing =>
      setDrawings(current => applyFrameDrawing(current, drawing)),
  });

  if (camera.status.state !== 'live') {
    return (
      <CameraNotice
        status={camera.status}
        isCompact={isSplit}
        onFind={navigation.openConnectedCamera}
        onRejoin={camera.rejoin}
      />
    );
  }

  const ballRegion = isSplit ? null : ballWatch.region;
  const renderBallRegion = ({size}: OverlayLayout) =>
    ballRegion && (
      <BallRegionFrame
        region={ballRegion}
        pictureSize={size}
        isBallFound={ballWatch.phase === 'ready'}
        onMove={ballWatch.onMove}
      />
    );

  return (
    <View style={styles.pane}>
      <DrawingStage
        pictureSize={pictureSize}
        editor={editor}
        frameIndex={0}
        isZoomEnabled={false}
        renderOverlay={renderBallRegion}
        picture={
          <LivePicture
            isStreaming={viewModel.isActive}
            ballRegion={ballRegion}
            onBallReport={ballWatch.onReport}
            onSizeChange={setPictureSize}
          />
        }
      />
      {isSplit ? (
        <View style={styles.paneLabel}>
          <Chip
            variant="scrim"
            label={camera.status.camera.model}
            accessibilityLabel={t('capture.camera.settings.title')}
            trailingIcon={SlidersHorizontal}
            isDisabled={viewModel.isBusy}
            onPress={() => viewModel.setAreSettingsOpen(true)}
          />
        </View>
      ) : (
        <ToolRail editor={editor} />
      )}
    </View>
  );
}

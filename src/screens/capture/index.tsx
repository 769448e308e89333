import {Gradient} from 'components/Gradient';
import {Text} from 'components/Text';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CameraSettingsSheet} from './CameraSettingsSheet';
import {CameraOptions} from './controls/CameraOptions';
import {CaptureStatus} from './controls/CaptureStatus';
import {PhoneOptions} from './controls/PhoneOptions';
import {ShutterBar} from './controls/ShutterBar';
import {TopBar} from './controls/TopBar';
import {CameraPane} from './panes/CameraPane';
import {PhonePane} from './panes/PhonePane';
import {Replay} from './Replay';
import {getPaneMargins, styles} from './styles';
import {useCaptureViewModel} from './useCaptureViewModel';

export function CaptureScreen() {
  const viewModel = useCaptureViewModel();
  const {mode, phone, camera, shots, isBusy, isAutoOn} = viewModel;
  const {state} = viewModel.recording;
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;

  const hasPhonePicture =
    mode !== 'camera' && !phone.isDenied && !phone.hasFailed;
  const hasCameraPicture = mode !== 'phone' && camera.status.state === 'live';
  const hasControls = hasPhonePicture || hasCameraPicture || isBusy || isAutoOn;
  const isOverPicture = mode === 'phone' && hasPhonePicture;
  const isSplit = mode === 'both';
  const paneStyle = [styles.pane, isSplit && styles.splitPane];
  const safeArea = {
    top: insets.top,
    right: insets.right,
    bottom: insets.bottom,
    left: insets.left,
  };

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.panes,
          isLandscape && styles.row,
          isSplit && styles.splitPanes,
          isSplit && isLandscape && styles.belowChipRow,
          !isOverPicture && [
            safeArea,
            getPaneMargins(isLandscape, hasControls),
          ],
        ]}>
        {mode !== 'camera' && (
          <View style={paneStyle}>
            <PhonePane viewModel={viewModel} />
          </View>
        )}
        {mode !== 'phone' && (
          <View style={paneStyle}>
            <CameraPane viewModel={viewModel} />
          </View>
        )}
      </View>
      {isOverPicture && (
        <>
          <View style={styles.topShade}>
            <Gradient variant="darkTop" />
          </View>
          <View style={styles.bottomShade}>
            <Gradient variant="darkBottom" />
          </View>
        </>
      )}
      <View style={[styles.overlay, safeArea, isLandscape && styles.row]}>
        <View style={styles.overlayColumn}>
          <TopBar viewModel={viewModel} isOverPicture={isOverPicture} />
          <View style={styles.chipStack}>
            {hasControls && (
              <CaptureStatus
                viewModel={viewModel}
                isOverPicture={isOverPicture}
              />
            )}
          </View>
          <View style={styles.stageOverlay}>
            {state.phase === 'countdown' && (
              <View role="timer" aria-live="assertive" style={styles.countdown}>
                <Text variant="display">{state.remainingSeconds}</Text>
              </View>
            )}
            {shots.replayVideoId && viewModel.isActive && (
              <Replay
                key={shots.replayVideoId}
                videoId={shots.replayVideoId}
                onClose={shots.closeReplay}
              />
            )}
          </View>
          <View
            style={[styles.chipStack, isLandscape && styles.landscapeOptions]}>
            {mode === 'camera' && <CameraOptions viewModel={viewModel} />}
            {hasPhonePicture && <PhoneOptions viewModel={viewModel} />}
          </View>
        </View>
        {hasControls && (
          <ShutterBar
            viewModel={viewModel}
            isLandscape={isLandscape}
            isOverPicture={isOverPicture}
          />
        )}
      </View>
      <CameraSettingsSheet
        isVisible={viewModel.areSettingsOpen}
        onClose={() => viewModel.setAreSettingsOpen(false)}
      />
    </View>
  );
}

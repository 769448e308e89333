import {ErrorState} from 'components/ErrorState';
import {PermissionNotice} from 'components/PermissionNotice';
import {coverStage} from 'features/viewport/coverStage';
import {fitPicture} from 'features/viewport/projection';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {t} from 'i18n';
import {ActivityIndicator, View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {colors} from 'theme';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {BallRegionFrame} from './BallRegionFrame';
import {styles} from './styles';

export function PhonePane({viewModel}: {viewModel: CaptureViewModel}) {
  const {PhoneCamera} = useServices();
  const {phone, settings, ballWatch, mode} = viewModel;
  const [paneSize, onLayout] = useLayoutSize();

  if (phone.isDenied) {
    return <PermissionNotice name="camera" />;
  }
  if (phone.hasFailed) {
    return (
      <ErrorState
        title={t('capture.phoneCameraFailed.title')}
        message={t('capture.phoneCameraFailed.message')}
        onRetry={phone.retry}
      />
    );
  }

  const resizeMode = mode === 'phone' ? 'cover' : 'contain';
  const pictureSize = phone.lastSession?.pictureSize;
  const shownSize =
    pictureSize &&
    paneSize &&
    (resizeMode === 'cover'
      ? coverStage(pictureSize, paneSize)
      : fitPicture(pictureSize, paneSize, false));

  return (
    <View testID="phone-pane" onLayout={onLayout} style={styles.centeredPane}>
      {phone.isPermitted && (
        <PhoneCamera
          position={settings.position}
          fps={settings.fps}
          hasAudio={phone.hasAudio}
          isActive={viewModel.isActive}
          isStreamingFrames={viewModel.isAutoOn}
          resizeMode={resizeMode}
          ballRegion={ballWatch.region}
          onBallReport={ballWatch.onReport}
          onSessionChange={phone.setSession}
          onError={phone.reportError}
        />
      )}
      {!pictureSize && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textMuted}
        />
      )}
      {shownSize && ballWatch.region && (
        <View style={{width: shownSize.width, height: shownSize.height}}>
          <BallRegionFrame
            region={ballWatch.region}
            pictureSize={shownSize}
            isBallFound={ballWatch.phase === 'ready'}
            onMove={ballWatch.onMove}
          />
        </View>
      )}
    </View>
  );
}

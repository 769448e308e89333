import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {t} from 'i18n';
import MicOff from 'lucide-react-native/icons/mic-off';
import {View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {isRateLower} from '../describeRecording';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {styles} from './styles';

export function PhoneOptions({viewModel}: {viewModel: CaptureViewModel}) {
  const {permissions} = useServices();
  const {phone, settings, isBusy} = viewModel;
  if (!phone.lastSession || isBusy) {
    return null;
  }
  const {supportedFrameRates} = phone.lastSession;
  const selectedFps = phone.session?.selectedFps ?? settings.fps;

  return (
    <>
      {isRateLower(selectedFps, settings.fps) && (
        <View role="status" style={styles.pill}>
          <Text variant="captionStrong" tone="warning">
            {t('capture.frameRateLimited', {fps: Math.round(selectedFps)})}
          </Text>
        </View>
      )}
      {!phone.hasAudio && (
        <Chip
          variant="scrim"
          icon={MicOff}
          iconTone="warning"
          label={t('capture.noSound')}
          onPress={() => permissions.openSettings()}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t('capture.frameRate')}
        style={styles.chips}>
        {supportedFrameRates.map(fps => {
          const isSelected = fps === Math.round(selectedFps);
          return (
            <Chip
              key={fps}
              role="radio"
              variant="contrast"
              label={isSelected ? t('capture.fps', {fps}) : String(fps)}
              accessibilityLabel={t('capture.fps', {fps})}
              isSelected={isSelected}
              onPress={() => viewModel.changeSettings({fps})}
            />
          );
        })}
      </View>
    </>
  );
}

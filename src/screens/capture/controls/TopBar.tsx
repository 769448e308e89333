import {IconButton} from 'components/IconButton';
import {SegmentedControl} from 'components/SegmentedControl';
import {t} from 'i18n';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import type {CaptureMode} from '../types';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {styles} from './styles';

const MODES: CaptureMode[] = ['phone', 'camera', 'both'];

export function TopBar({
  viewModel,
  isOverPicture,
}: {
  viewModel: CaptureViewModel;
  isOverPicture: boolean;
}) {
  const {mode, settings, isBusy} = viewModel;
  const variant = isOverPicture ? 'scrim' : 'card';
  const isBackCamera = settings.position === 'back';
  return (
    <View style={styles.topBar}>
      <IconButton
        variant={variant}
        icon={X}
        label={t('common.close')}
        onPress={viewModel.navigation.close}
      />
      <View style={styles.modes}>
        <SegmentedControl
          variant={variant}
          label={t('capture.source')}
          options={MODES.map(value => ({
            value,
            label: t(`capture.modes.${value}`),
          }))}
          value={mode}
          isDisabled={isBusy}
          onChange={viewModel.selectMode}
        />
      </View>
      {mode === 'camera' ? (
        <IconButton
          variant={variant}
          icon={SlidersHorizontal}
          label={t('capture.camera.settings.title')}
          isDisabled={isBusy || !viewModel.isReady}
          onPress={() => viewModel.setAreSettingsOpen(true)}
        />
      ) : (
        <IconButton
          variant={variant}
          icon={SwitchCamera}
          label={t(
            isBackCamera ? 'capture.useFrontCamera' : 'capture.useBackCamera',
          )}
          isDisabled={isBusy || !viewModel.phone.isPermitted}
          onPress={() =>
            viewModel.changeSettings({
              position: isBackCamera ? 'front' : 'back',
            })
          }
        />
      )}
    </View>
  );
}

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import Scan from 'lucide-react-native/icons/scan';
import {View} from 'react-native';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {LatestVideoButton} from './LatestVideoButton';
import {RecordButton} from './RecordButton';
import {styles} from './styles';

type Props = {
  viewModel: CaptureViewModel;
  isLandscape: boolean;
  isOverPicture: boolean;
};

export function ShutterBar({viewModel, isLandscape, isOverPicture}: Props) {
  const {isAutoOn, isBusy, isReady} = viewModel;
  return (
    <View style={isLandscape ? styles.shutterColumn : styles.shutterRow}>
      <View style={styles.shutterSlot}>
        <LatestVideoButton viewModel={viewModel} />
      </View>
      <RecordButton viewModel={viewModel} />
      <View style={styles.shutterSlot}>
        <IconButton
          variant={isOverPicture ? 'scrim' : 'card'}
          icon={Scan}
          label={t('capture.autoLabel')}
          isSelected={isAutoOn}
          isDisabled={isBusy || !(isReady || isAutoOn)}
          onPress={viewModel.toggleAuto}
        />
        <Text aria-hidden variant="captionStrong" style={styles.overlayText}>
          {t('capture.auto')}
        </Text>
      </View>
    </View>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import type {ImageItem} from 'hooks/useSavedImages';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {image: ImageItem; onPrevious?: () => void; onNext?: () => void};

const SWIPE_DISTANCE = 40;

export function ImageStage({image, onPrevious, onNext}: Props) {
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-10, 10],
    onDeactivate: ({translationX}) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        (translationX > 0 ? onPrevious : onNext)?.();
      }
    },
  });

  return (
    <View style={styles.stage}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {image.uri ? (
            <Image
              accessible
              aria-label={image.description}
              source={{uri: image.uri}}
              resizeMode="contain"
              style={styles.image}
            />
          ) : (
            <EmptyState
              icon={CloudDownload}
              title={t('media.savedImages.notDownloaded')}
              message={t('media.savedImages.notDownloadedMessage')}
            />
          )}
        </View>
      </GestureDetector>
      {onPrevious && (
        <View style={styles.previous}>
          <IconButton
            variant="scrim"
            icon={ChevronLeft}
            label={t('media.savedImages.previous')}
            onPress={onPrevious}
          />
        </View>
      )}
      {onNext && (
        <View style={styles.next}>
          <IconButton
            variant="scrim"
            icon={ChevronRight}
            label={t('media.savedImages.next')}
            onPress={onNext}
          />
        </View>
      )}
    </View>
  );
}

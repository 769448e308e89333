import {View} from 'react-native';

import {Skeleton} from 'components/Skeleton';
import {CARD_ASPECT_RATIO} from 'components/VideoThumbnail/styles';
import {t} from 'i18n';

import {styles} from './styles';

const CARD_COUNT = 6;

type Props = {
  /** Set inside a grid, which already has the screen margin. */
  isInline?: boolean;
};

export function VideoGridSkeleton({isInline = false}: Props) {
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[!isInline && styles.content, styles.skeleton]}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton aspectRatio={CARD_ASPECT_RATIO} corner="lg" />
          <Skeleton width="75%" height={14} />
          <Skeleton width="45%" height={10} />
        </View>
      ))}
    </View>
  );
}

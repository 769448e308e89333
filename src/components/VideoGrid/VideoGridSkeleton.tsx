import {View} from 'react-native';

import {Skeleton} from 'components/Skeleton';
import {CARD_ASPECT_RATIO} from 'components/VideoThumbnail/styles';
import {t} from 'i18n';

import {styles} from './styles';
import {useColumnCount} from './useColumnCount';

const CARD_COUNT = 6;

type Props = {
  /** Set inside a grid, which already has the screen margin. */
  isInline?: boolean;
};

export function VideoGridSkeleton({isInline = false}: Props) {
  const width = `${100 / useColumnCount(2)}%` as const;
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[!isInline && styles.content, styles.skeleton]}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell, {width}]}>
          <Skeleton aspectRatio={CARD_ASPECT_RATIO} corner="lg" />
          <Skeleton width="75%" height={14} />
          <Skeleton width="45%" height={10} />
        </View>
      ))}
    </View>
  );
}

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {VideoThumbnail} from 'components/VideoThumbnail';
import type {ImageItem} from 'hooks/useSavedImages';
import {t} from 'i18n';
import {formatRelativeTime} from 'i18n/format';

import {styles} from './styles';

export function ImageTile({
  image,
  onPress,
}: {
  image: ImageItem;
  onPress: () => void;
}) {
  const {frameIndex, createdAt} = image;
  return (
    <Touchable aria-label={image.description} onPress={() => onPress()}>
      <VideoThumbnail uri={image.uri} shape="tall" />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {image.title}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {t('media.savedImages.details', {
          frameIndex,
          date: formatRelativeTime(createdAt),
        })}
      </Text>
    </Touchable>
  );
}

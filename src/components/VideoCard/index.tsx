import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {VideoThumbnail} from 'components/VideoThumbnail';
import {t} from 'i18n';

import {styles} from './styles';

type Props = {
  title: string;
  subtitle: string;
  thumbnailUri?: string | null;
  durationMs: number;
  /** Describes what pressing the card does. Defaults to playing it. */
  label?: string;
  /** Shown below the subtitle. */
  badge?: ReactNode;
  thumbnailShape?: 'card' | 'tall';
  isDimmed?: boolean;
  onPress: () => void;
  onSubtitlePress?: () => void;
  onMorePress?: () => void;
};

const SUBTITLE_HIT_SLOP = {top: 4, bottom: 20};

export function VideoCard({
  title,
  subtitle,
  thumbnailUri,
  durationMs,
  label = t('media.playVideo', {title}),
  badge,
  thumbnailShape,
  isDimmed,
  onPress,
  onSubtitlePress,
  onMorePress,
}: Props) {
  const subtitleText = (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {subtitle}
    </Text>
  );
  return (
    <View testID="video-card" style={styles.card}>
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        onLongPress={onMorePress}
        style={styles.body}>
        <View style={isDimmed && styles.dimmed}>
          <VideoThumbnail
            uri={thumbnailUri}
            durationMs={durationMs}
            shape={thumbnailShape}
          />
        </View>
        <Text
          variant="bodyStrong"
          tone={isDimmed ? 'muted' : 'default'}
          numberOfLines={1}>
          {title}
        </Text>
      </Touchable>
      {onSubtitlePress ? (
        <Touchable
          role="link"
          hitSlop={SUBTITLE_HIT_SLOP}
          onPress={onSubtitlePress}>
          {subtitleText}
        </Touchable>
      ) : (
        subtitleText
      )}
      {badge ? <View style={styles.badge}>{badge}</View> : null}
      {onMorePress && (
        <View style={styles.more}>
          <IconButton
            variant="scrim"
            size="small"
            icon={Ellipsis}
            label={t('media.videoOptions', {title})}
            onPress={onMorePress}
          />
        </View>
      )}
    </View>
  );
}

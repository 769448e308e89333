import Film from 'lucide-react-native/icons/film';
import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {formatDuration} from 'i18n/format';

import {styles} from './styles';

type Props = {
  uri?: string | null;
  durationMs?: number;
  /** Each fills its parent's width. `fill` also takes its height. */
  shape?: 'card' | 'tall' | 'square' | 'fill';
  children?: ReactNode;
};

const MIN_SHOWN_DURATION_MS = 1000;

/** The film icon shows until the picture covers it, and stays if the picture fails. */
export function VideoThumbnail({
  uri,
  durationMs,
  shape = 'card',
  children,
}: Props) {
  return (
    <View style={[styles.frame, styles[shape]]}>
      <Icon icon={Film} size={24} tone="muted" />
      {uri ? (
        <Image
          aria-hidden
          source={{uri}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {durationMs !== undefined && (
        <View style={styles.duration}>
          <Text variant="captionStrong">
            {formatDuration(Math.max(MIN_SHOWN_DURATION_MS, durationMs))}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

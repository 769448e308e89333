import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {ReviewCoach} from 'data/outbox/operation';
import {t} from 'i18n';
import {formatRelativeTime} from 'i18n/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Film from 'lucide-react-native/icons/film';
import type {ReactNode} from 'react';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

const MIN_WINDOW_WIDTH_FOR_CHEVRON = 360;

type Props = {
  title: string;
  thumbnailUri?: string | null;
  /** The other party of the review. */
  person: ReviewCoach;
  date: string;
  quote?: string | null;
  badge?: ReactNode;
  /** Below the pressable area, so it may hold buttons. */
  footer?: ReactNode;
  onPress: () => void;
};

export function ReviewCardLayout({
  title,
  thumbnailUri,
  person,
  date,
  quote,
  badge,
  footer,
  onPress,
}: Props) {
  const hasChevron =
    useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_CHEVRON;
  return (
    <View style={styles.item}>
      <Card testID="review-card">
        <Touchable onPress={onPress} style={styles.row}>
          <View aria-hidden style={styles.thumbnail}>
            <Icon icon={Film} size={24} tone="muted" />
            {thumbnailUri ? (
              <Image
                source={{uri: thumbnailUri}}
                style={StyleSheet.absoluteFill}
              />
            ) : null}
          </View>
          <View style={styles.details}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.byline}>
              <Avatar
                size="tiny"
                nickname={person.nickname}
                imageUrl={person.avatarUrl}
              />
              <Text variant="caption" tone="muted" numberOfLines={2}>
                {t('reviews.byline', {
                  name: person.nickname,
                  time: formatRelativeTime(date),
                })}
              </Text>
            </View>
            {badge}
          </View>
          {hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
        </Touchable>
        {quote ? (
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={2}
            style={styles.quote}>
            {t('reviews.quotedNote', {note: quote})}
          </Text>
        ) : null}
        {footer}
      </Card>
    </View>
  );
}

import {Avatar} from 'components/Avatar';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {VideoThumbnail} from 'components/VideoThumbnail';
import type {LibraryVideo} from 'data/api/videosApi';
import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import {StyleSheet, View} from 'react-native';
import {styles} from './styles';
import type {LibraryCardProps} from './useLibraryVideoActions';

export function FeaturedCard({
  title,
  subtitle,
  coach,
  thumbnailUri,
  durationMs,
  isDimmed,
  onPress,
  onSubtitlePress,
  onMorePress,
}: LibraryCardProps & {coach: LibraryVideo['coach']}) {
  const byline = (
    <>
      <Avatar size="tiny" nickname={subtitle} imageUrl={coach?.avatarUrl} />
      <Text variant="caption" numberOfLines={1}>
        {t('library.heroByline', {
          name: subtitle,
          duration: formatDuration(durationMs),
        })}
      </Text>
    </>
  );
  return (
    <View testID="video-card" style={styles.featured}>
      <Touchable
        aria-label={t('media.playVideo', {title})}
        onPress={onPress}
        style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}>
          <VideoThumbnail shape="fill" uri={thumbnailUri} />
        </View>
        <View style={styles.featuredShade}>
          <Gradient variant="darkBottom" />
        </View>
        {!isDimmed && (
          <View style={styles.playBadge}>
            <Icon isFilled icon={Play} />
          </View>
        )}
      </Touchable>
      <View style={styles.featuredTexts}>
        <Text variant="heading" numberOfLines={2} onPress={onPress} aria-hidden>
          {title}
        </Text>
        {onSubtitlePress ? (
          <Touchable
            role="link"
            hitSlop={{top: 6, bottom: 16}}
            onPress={onSubtitlePress}
            style={styles.byline}>
            {byline}
          </Touchable>
        ) : (
          <View style={styles.byline}>{byline}</View>
        )}
      </View>
      <View style={styles.featuredMenu}>
        <IconButton
          variant="scrim"
          size="small"
          icon={Ellipsis}
          label={t('media.videoOptions', {title})}
          onPress={onMorePress}
        />
      </View>
    </View>
  );
}

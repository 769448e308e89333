import type {PublicVideo} from 'components/PublicVideoActions';
import {showToast} from 'components/Toast';
import type {LibraryVideo} from 'data/api/videosApi';
import {selectIsOnline} from 'data/connectivity/connectivitySlice';
import {useAppSelector} from 'data/hooks';
import {useCachedLibraryVideoIds} from 'hooks/useCachedLibraryVideoIds';
import {useSheetTarget} from 'hooks/useSheetTarget';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';

export function useLibraryVideoActions() {
  const navigation = useStackNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const cachedIds = useCachedLibraryVideoIds();
  const menu = useSheetTarget<PublicVideo>();

  /** The props that a VideoCard and the featured card share. */
  const getCardProps = ({
    id,
    title,
    coach,
    credit,
    thumbUrl,
    durationMs,
  }: LibraryVideo) => {
    const reference = {kind: 'library', videoId: id} as const;
    const isDimmed = !isOnline && !cachedIds.has(id);
    return {
      title,
      durationMs,
      isDimmed,
      thumbnailUri: thumbUrl,
      subtitle: coach?.nickname ?? credit ?? '',
      onPress: () =>
        isDimmed
          ? showToast('info', t('library.notDownloaded'))
          : navigation.navigate('Analyser', {video: reference}),
      onSubtitlePress: coach
        ? () => navigation.navigate('CoachPage', {coachId: coach.id})
        : undefined,
      onMorePress: () => menu.open({reference, title}),
    };
  };

  return {isOnline, menu, getCardProps};
}

export type LibraryCardProps = ReturnType<
  ReturnType<typeof useLibraryVideoActions>['getCardProps']
>;

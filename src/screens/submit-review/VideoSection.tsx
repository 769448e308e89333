import {ListRow} from 'components/ListRow';
import {Section} from 'components/Section';
import {VideoPicker} from 'components/VideoPicker';
import type {Video} from 'data/videos/videosSlice';
import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import Film from 'lucide-react-native/icons/film';
import {useState} from 'react';
import {Image} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';

type Props = {
  video: Video | undefined;
  isTooLong: boolean;
  isErrorVisible: boolean;
  onSelect: (videoId: string) => void;
};

export function VideoSection({
  video,
  isTooLong,
  isErrorVisible,
  onSelect,
}: Props) {
  const {fileStore} = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const durationMs = video?.durationMs ?? 0;
  // Rounded to the nearest second, a video just over the limit would read 1:00.
  const duration = formatDuration(
    isTooLong ? Math.ceil(durationMs / 1000) * 1000 : durationMs,
  );
  const missingMessage =
    isErrorVisible && !video ? t('reviews.submit.videoRequired') : undefined;
  const thumbnail = video?.thumbnailPath ? (
    <Image
      aria-hidden
      source={{uri: fileStore.getUri(video.thumbnailPath)}}
      style={styles.thumbnail}
    />
  ) : null;

  return (
    <Section
      title={t('reviews.submit.video')}
      errorMessage={
        isTooLong ? t('reviews.submit.tooLong', {duration}) : missingMessage
      }>
      <ListRow
        hasChevron
        title={video?.title ?? t('reviews.submit.chooseVideo')}
        detail={video && duration}
        icon={thumbnail ? undefined : Film}
        leading={thumbnail}
        onPress={() => setIsPicking(true)}
      />
      <VideoPicker
        isVisible={isPicking}
        title={t('reviews.submit.chooseVideo')}
        sources={['own']}
        onPick={reference =>
          reference.kind === 'own' && onSelect(reference.videoId)
        }
        onClose={() => setIsPicking(false)}
      />
    </Section>
  );
}

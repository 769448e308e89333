import {EmptyState} from 'components/EmptyState';
import {ErrorState} from 'components/ErrorState';
import {VideoCard} from 'components/VideoCard';
import {VideoGrid} from 'components/VideoGrid';
import {VideoGridSkeleton} from 'components/VideoGrid/VideoGridSkeleton';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';

import {usePickerItems} from './usePickerItems';

type Props = {
  source: VideoReference['kind'];
  onPick: (reference: VideoReference) => void;
};

export function PickerList({source, onPick}: Props) {
  const {items, query} = usePickerItems(source);

  if (items.length === 0 && query?.isFetching) {
    return <VideoGridSkeleton />;
  }
  if (items.length === 0 && query?.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        title={t('media.picker.emptyTitle')}
        message={t(`media.picker.empty.${source}`)}
      />
    );
  }
  return (
    <VideoGrid
      items={items}
      onEndReached={() => query?.hasNextPage && query.fetchNextPage()}
      renderCard={({reference, title, subtitle, durationMs, thumbnailUri}) => (
        <VideoCard
          title={title}
          subtitle={subtitle}
          durationMs={durationMs}
          thumbnailUri={thumbnailUri}
          label={t('media.chooseVideo', {title})}
          onPress={() => onPick(reference)}
        />
      )}
    />
  );
}

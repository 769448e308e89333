import {EmptyState} from 'components/EmptyState';
import {PagedVideoGrid} from 'components/PagedVideoGrid';
import {PublicVideoActions} from 'components/PublicVideoActions';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SearchField} from 'components/SearchField';
import {VideoCard} from 'components/VideoCard';
import {t} from 'i18n';
import Search from 'lucide-react-native/icons/search';
import {useLibrarySearchViewModel} from './useLibrarySearchViewModel';

export function LibrarySearchScreen() {
  const viewModel = useLibrarySearchViewModel();
  return (
    <Screen header={<ScreenHeader title={t('library.search')} />}>
      <SearchField
        autoFocus
        label={t('library.searchLabel')}
        placeholder={t('library.searchPlaceholder')}
        onSearch={viewModel.setSearchText}
      />
      {viewModel.searchText ? (
        <PagedVideoGrid
          query={viewModel.query}
          items={viewModel.videos}
          renderCard={video => <VideoCard {...viewModel.getCardProps(video)} />}
          emptyState={
            <EmptyState
              isInline
              icon={Search}
              title={t('library.noResultsTitle')}
              message={t('library.noResultsMessage', {
                query: viewModel.searchText,
              })}
            />
          }
        />
      ) : (
        <EmptyState
          isInline
          icon={Search}
          title={t('library.searchPromptTitle')}
          message={t('library.searchPromptMessage')}
        />
      )}
      <PublicVideoActions menu={viewModel.menu} />
    </Screen>
  );
}

import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {Button} from 'components/Button';
import {ErrorState} from 'components/ErrorState';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, RefreshControl, View} from 'react-native';
import {colors} from 'theme';
import {styles} from './styles';

/** The part of an RTK Query infinite query result that the list reads. */
export type PagedQuery = {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  refetch(): unknown;
  fetchNextPage(): unknown;
};

type Props<Item> = Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'numColumns'
  | 'ListHeaderComponent'
  | 'contentContainerStyle'
  | 'extraData'
> & {
  query: PagedQuery;
  items: readonly Item[];
  /** Shown while the first page loads. */
  skeleton: ReactElement;
  /** An inline EmptyState. */
  emptyState: ReactElement;
  footer?: ReactElement | null;
};

/** A virtualised server list with loading, error, empty, refresh and next-page states. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyState,
  footer,
  ...listProps
}: Props<Item>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFailed = query.error !== undefined && !query.isFetching;

  const refreshList = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  const renderPlaceholder = () => {
    if (hasFailed) {
      return (
        <ErrorState
          isInline
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      );
    }
    return query.currentData === undefined ? skeleton : emptyState;
  };

  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textMuted}
          onRefresh={refreshList}
        />
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.textMuted}
            />
          )}
          {hasFailed && items.length > 0 && (
            <Button
              variant="text"
              label={t('common.reloadList')}
              onPress={refreshList}
            />
          )}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

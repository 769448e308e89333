import {PagedList, type PagedQuery} from 'components/PagedList';
import {useColumnCount} from 'components/VideoGrid/useColumnCount';
import {VideoGridSkeleton} from 'components/VideoGrid/VideoGridSkeleton';
import {styles} from 'components/VideoGrid/styles';
import type {ReactElement} from 'react';
import {View} from 'react-native';

type Props<Item> = {
  query: PagedQuery;
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement | null;
  emptyState: ReactElement;
};

/** A server list of video cards, laid out like VideoGrid. */
export function PagedVideoGrid<Item extends {id: string}>({
  renderCard,
  header,
  ...listProps
}: Props<Item>) {
  return (
    <PagedList
      numColumns={useColumnCount(2)}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      contentContainerStyle={styles.content}
      skeleton={<VideoGridSkeleton isInline />}
      {...listProps}
    />
  );
}

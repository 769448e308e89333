import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {styles} from './styles';
import {useColumnCount} from './useColumnCount';

type Props<Item> = Pick<
  FlashListProps<Item>,
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing'
> & {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
};

/** A virtualised grid of cards, with the screen margin at each side. */
export function VideoGrid<Item extends {id: string}>({
  items,
  renderCard,
  ...listProps
}: Props<Item>) {
  const columnCount = useColumnCount(2);
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <View style={styles.cell}>{renderCard(item)}</View>
      )}
      // A new item belongs in view at the top, not above the scroll position.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

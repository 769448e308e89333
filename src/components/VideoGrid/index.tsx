import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {styles} from './styles';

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
  /** On a phone. A tablet shows one more. */
  columnCount?: number;
};

const TABLET_MIN_WIDTH = 600;

/** A virtualised grid of cards, with the screen margin at each side. */
export function VideoGrid<Item extends {id: string}>({
  items,
  renderCard,
  columnCount = 2,
  ...listProps
}: Props<Item>) {
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  return (
    <FlashList
      data={items}
      numColumns={columnCount + (isTablet ? 1 : 0)}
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

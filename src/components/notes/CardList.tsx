import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CREATE_BUTTON_CLEARANCE, SectionHeading } from '@/components/ui';

const MIN_COLUMN_WIDTH = 400;

type Props<Card> = {
  /** A string is a heading. */
  rows: readonly (Card | string)[];
  renderCard: (card: Card) => ReactElement;
  /** This card is brought into view when it joins the list. */
  awaitedId?: string;
  footer?: ReactElement | null;
  onEndReached?: () => void;
};

export function CardList<Card extends { id: string }>({
  rows,
  renderCard,
  awaitedId,
  footer,
  onEndReached,
}: Props<Card>) {
  const columns = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const list = useRef<FlashListRef<Card | string>>(null);
  const index = rows.findIndex((row) => typeof row !== 'string' && row.id === awaitedId);
  const isListed = index >= 0;
  const wasListed = useRef(isListed);

  const reveal = useEffectEvent(() => void list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  useEffect(() => {
    if (isListed && !wasListed.current) reveal();
    wasListed.current = isListed;
  }, [isListed]);

  return (
    <FlashList
      ref={list}
      key={columns}
      numColumns={columns}
      overrideItemLayout={(layout, row) => (layout.span = typeof row === 'string' ? columns : 1)}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? `heading-${row}` : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View className="px-3.5">
            <SectionHeading title={item} />
          </View>
        ) : (
          <View className="p-1.5">{renderCard(item)}</View>
        )
      }
      // A note that was just written or pinned belongs in view at the top, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 2, paddingHorizontal: 10, paddingBottom: CREATE_BUTTON_CLEARANCE }}
    />
  );
}

import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";
import styled from "styled-components/native";

import { Screen, type ScreenProps, useMargin } from "./Screen";
import { usePaging } from "./usePaging";

/** Half the space between two items. */
const ITEM_MARGIN = 4;

interface Props<Item> extends ScreenProps {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  itemHeight: number;
  columns?: number;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A screen for any number of items, of which only those in view are drawn. */
export function ListScreen<Item extends { id: string | null }>({
  items,
  renderItem,
  itemHeight,
  columns = 1,
  header,
  empty,
  ...screen
}: Props<Item>) {
  const list = useRef<LegendListRef>(null);
  const paging = usePaging(
    (offset, animated) => void list.current?.scrollToOffset({ offset, animated })
  );
  const margin = useMargin();
  const measureContent = useEffectEvent(() =>
    paging.measure({ content: list.current?.getState().contentLength ?? 0 })
  );
  useEffect(() => {
    const stops = (["totalSize", "headerSize"] as const).map((size) =>
      list.current?.getState().listen(size, () => queueMicrotask(measureContent))
    );
    measureContent();
    return () => stops.forEach((stop) => stop?.());
  }, []);

  return (
    <Screen paging={paging} {...screen}>
      <LegendList
        ref={list}
        tabIndex={0}
        data={items}
        extraData={renderItem}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <Cell>{renderItem(item)}</Cell>}
        numColumns={columns}
        estimatedItemSize={itemHeight + 2 * ITEM_MARGIN}
        drawDistance={itemHeight}
        recycleItems
        maintainVisibleContentPosition={false}
        ListHeaderComponent={
          <Top>
            {header}
            {items.length === 0 && empty}
          </Top>
        }
        style={{ flex: 1, minHeight: 0 }}
        contentContainerStyle={{
          paddingLeft: margin - ITEM_MARGIN,
          paddingRight: margin - ITEM_MARGIN,
          paddingBottom: 12,
        }}
        {...(Platform.OS !== "web" && { keyboardShouldPersistTaps: "handled" })}
        {...paging.scrollProps}
      />
    </Screen>
  );
}

const Cell = styled.View`
  padding: ${ITEM_MARGIN}px;
`;

const Top = styled(Cell)`
  gap: 8px;
  padding-bottom: 8px;
`;

import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { Platform } from "react-native";
import styled from "styled-components/native";

import { type Paging, Screen, type ScreenProps, useMargin, usePaging } from "../screen";

/** Half the space between two items. */
const ITEM_MARGIN = 4;

interface Listed {
  id: string | null;
}

interface Props<Item> extends ScreenProps {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  itemHeight: number;
  columns?: number;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A screen for any number of items, of which only those in view are drawn. */
export function ListScreen<Item extends Listed>(props: Props<Item>) {
  const listRef = useRef<LegendListRef>(null);
  const paging = usePaging(
    (offset, animated) => void listRef.current?.scrollToOffset({ offset, animated })
  );
  return (
    <Screen isDockFirst paging={paging} {...props}>
      <List listRef={listRef} paging={paging} {...props} />
    </Screen>
  );
}

function List<Item extends Listed>({
  listRef,
  paging,
  items,
  renderItem,
  itemHeight,
  columns = 1,
  header,
  empty,
}: Props<Item> & { listRef: RefObject<LegendListRef | null>; paging: Paging }) {
  const margin = useMargin();
  const measureContent = useEffectEvent(() =>
    paging.measure({ content: listRef.current?.getState().contentLength ?? 0 })
  );
  useEffect(() => {
    const stops = (["totalSize", "headerSize"] as const).map((size) =>
      listRef.current?.getState().listen(size, () => queueMicrotask(measureContent))
    );
    measureContent();
    return () => stops.forEach((stop) => stop?.());
  }, [listRef]);

  return (
    <LegendList
      ref={listRef}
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
  );
}

const Cell = styled.View`
  padding: ${ITEM_MARGIN}px;
`;

const Top = styled(Cell)`
  gap: 8px;
  padding-bottom: 8px;
`;

import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView } from "react-native";

import { Screen, type ScreenProps, useMargin } from "./Screen";
import { usePaging } from "./usePaging";

interface Props extends ScreenProps {
  /** Scrolls back to the top whenever this number goes up. */
  rewinds?: number;
  children: ReactNode;
}

export function ScrollScreen({ rewinds = 0, children, ...screen }: Props) {
  const scroller = useRef<ScrollView>(null);
  const paging = usePaging((y, animated) => scroller.current?.scrollTo({ y, animated }));
  const margin = useMargin();
  useEffect(() => {
    if (rewinds > 0) {
      scroller.current?.scrollTo({ y: 0, animated: false });
    }
  }, [rewinds]);
  return (
    <Screen paging={paging} {...screen}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          gap: 20,
          paddingHorizontal: margin,
          paddingTop: 4,
          paddingBottom: 16,
        }}
        onContentSizeChange={(_width, content) => paging.measure({ content })}
        {...paging.scrollProps}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

import { selectionAsync } from "expo-haptics";
import { noop } from "es-toolkit/function/noop";
import { type ReactNode, use, useRef } from "react";
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { TARGET } from "../../constants/theme";
import { IsShownContext } from "../../contexts/layer";
import { useLanguage } from "../../contexts/texts";
import { isSwipe, type Place, tapGate } from "../../therapy/tapGate";

export interface TapProps {
  /** What a screen reader says. It must never give away the word being asked for. */
  label: string;
  onTap: () => void;
  role?: "button" | "checkbox" | "radio";
  checked?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Other things that a screen reader can do here, by name. */
  actions?: Record<string, () => void>;
}

const IS_BROWSER = Platform.OS === "web";
const NEVER = 2 ** 30;
const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.7, transform: [{ translateY: 2 }] },
  disabled: { opacity: 0.38 },
});

const placeOf = ({ nativeEvent }: Partial<GestureResponderEvent>): Place | undefined =>
  nativeEvent?.pageX ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : undefined;

// A key's release comes with no native event.
const isTouchEnd = (event: object = {}): boolean => "type" in event && event.type === "touchend";

/** The one pressable: 64 points, a label, the tremor gate, and no answer to a swipe. */
export function Tap({
  label,
  onTap,
  role = "button",
  checked,
  expanded,
  disabled,
  actions,
  style,
  children,
}: TapProps & { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const language = useLanguage();
  const isShown = use(IsShownContext);
  const pressedAt = useRef<Place>(undefined);

  function act(place?: Place): void {
    // A phone's hardware keyboard can reach a control on a hidden layer.
    if (isShown() && tapGate.accept(performance.now(), place)) {
      onTap();
      if (!IS_BROWSER) {
        selectionAsync().catch(noop);
      }
    }
  }

  function release(event: GestureResponderEvent): void {
    const [from, to] = [pressedAt.current, placeOf(event)];
    pressedAt.current = undefined;
    if (!from || !to || !isSwipe(from, to)) {
      act(to);
    }
  }

  const browserProps = IS_BROWSER && {
    delayPressIn: 0,
    // A browser sends no click after a slow or drifting touch, so the lift itself counts.
    onPressOut(event: GestureResponderEvent) {
      if (isTouchEnd(event.nativeEvent)) {
        release(event);
        if (event.cancelable) {
          event.preventDefault();
        }
      }
    },
    // With a long-press handler, even one that never fires, no context menu interrupts a slow touch.
    onLongPress: noop,
    delayLongPress: NEVER,
    onKeyDown(event: KeyboardEvent) {
      // A key or a switch that is held down is one slow press.
      if (event.repeat && [" ", "Enter"].includes(event.key)) {
        event.preventDefault();
      } else if (event.key === " " && role !== "button") {
        event.preventDefault();
        act();
      }
    },
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={language}
      aria-checked={checked}
      aria-expanded={expanded}
      disabled={disabled}
      accessibilityActions={actions && Object.keys(actions).map((name) => ({ name, label: name }))}
      onAccessibilityAction={({ nativeEvent }) => actions?.[nativeEvent.actionName]?.()}
      onPressIn={(event) => {
        pressedAt.current = placeOf(event);
      }}
      onPress={release}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...browserProps}
    >
      {children}
    </Pressable>
  );
}

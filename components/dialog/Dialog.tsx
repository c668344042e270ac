import { inRange } from "es-toolkit/math/inRange";
import { useIsFocused } from "expo-router";
import { type ReactNode, useLayoutEffect, useReducer, useState } from "react";
import { type LayoutRectangle, Modal, Platform, ScrollView } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import styled from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { useMeasure } from "../../hooks/useMeasure";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsLeftHanded } from "../../store/selectors";
import { type Place, tapGate } from "../../therapy/tapGate";
import { Button, type ButtonLook } from "../button";
import { Text } from "../text";

const PADDING = 16;

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Covers the screen, without leaving it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  // A browser's Modal is clear until its second render, which would otherwise come a frame late.
  const [, renderAgain] = useReducer(() => true, false);
  useLayoutEffect(() => renderAgain(), []);
  // A browser's Forward can cover the screen while this is open.
  if (!useIsFocused()) {
    return null;
  }
  // An iOS Modal fails to open while the photo picker is closing, or to close under another.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** The confirm button must not appear under the finger that opened the dialog. */
function isOverButton(
  finger: Place,
  { x, y, width, height }: LayoutRectangle,
  isLeft: boolean
): boolean {
  const start = isLeft ? x : x + width / 2;
  return (
    inRange(finger.x, start, start + width / 2) &&
    Math.abs(finger.y - (y + height - PADDING - TARGET / 2)) < TARGET
  );
}

interface Props extends SheetProps {
  body?: string;
  confirm: { label: string; icon: IconName; look?: ButtonLook; onTap: () => void };
  cancelLabel?: string;
}

export function Dialog({ title, body, confirm, cancelLabel, onClose, children }: Props) {
  const t = useTexts();
  const [finger] = useState(tapGate.lastPlace);
  // Only where it first appears counts, so that its buttons never move afterwards.
  const [card, measuring] = useMeasure<LayoutRectangle>((box, first) => first ?? box);
  const prefersLeft = useAppSelector(selectIsLeftHanded);
  const isSwapped = Boolean(finger && card && isOverButton(finger, card, prefersLeft));
  return (
    <Sheet title={title} onClose={onClose}>
      <Scrim behavior="padding">
        <Box $isPlaced={Boolean(card)} {...measuring}>
          <ScrollView contentContainerStyle={{ gap: 12 }} keyboardShouldPersistTaps="handled">
            <Text variant="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {body ? <Text>{body}</Text> : null}
            {children}
          </ScrollView>
          <Buttons $isConfirmLeft={prefersLeft !== isSwapped}>
            <Button
              grow={1}
              icon="close"
              label={cancelLabel ?? t("common.cancel")}
              onTap={onClose}
            />
            <Button grow={1} look="primary" {...confirm} />
          </Buttons>
        </Box>
      </Scrim>
    </Sheet>
  );
}

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Box = styled.View<{ $isPlaced: boolean }>`
  gap: ${PADDING}px;
  width: 94%;
  max-width: 520px;
  max-height: 92%;
  padding: ${PADDING}px;
  border-radius: 28px;
  opacity: ${({ $isPlaced }) => ($isPlaced ? 1 : 0)};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Buttons = styled.View<{ $isConfirmLeft: boolean }>`
  flex-direction: ${({ $isConfirmLeft }) => ($isConfirmLeft ? "row-reverse" : "row")};
  gap: 8px;
`;

import { useState } from "react";
import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch } from "../../hooks/useStore";
import { wordsSwitched } from "../../store/settings";
import type { Word } from "../../therapy/word";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { Fill, Row } from "../layout";
import { Text } from "../text";

/** Switches every listed word. It asks first, since the single switches cannot be brought back. */
export function SwitchAll({ words }: { words: Word[] }) {
  const t = useTexts();
  const { isRoomy } = useTheme().layout;
  const dispatch = useAppDispatch();
  const [asked, setAsked] = useState<"on" | "off">();
  const count = words.length;

  function switchAll(): void {
    dispatch(wordsSwitched({ ids: words.map(({ id }) => id), on: asked === "on" }));
    setAsked(undefined);
  }

  return (
    <Row $gap={6}>
      <Fill>
        <Text variant="largeLabel" tone="soft" role="status">
          {t("wordList.size", { count })}
        </Text>
      </Fill>
      <Button
        stacked
        grow={isRoomy ? 0 : 1}
        look="quiet"
        icon="on"
        label={t("words.all.on")}
        disabled={count === 0}
        onTap={() => setAsked("on")}
      />
      <Button
        stacked
        grow={isRoomy ? 0 : 1}
        look="quiet"
        icon="off"
        label={t("words.all.off")}
        disabled={count === 0}
        onTap={() => setAsked("off")}
      />
      {asked && (
        <Dialog
          title={t(`words.allTitle.${asked}`, { count })}
          confirm={{ label: t(`words.all.${asked}`), icon: asked, onTap: switchAll }}
          onClose={() => setAsked(undefined)}
        />
      )}
    </Row>
  );
}

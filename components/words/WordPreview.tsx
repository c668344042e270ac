import { router } from "expo-router";
import type { TFunction } from "i18next";

import { useTexts } from "../../contexts/texts";
import { usePrepared, useVoice } from "../../hooks/useVoice";
import { isWordItself, type Word } from "../../therapy/word";
import { AnswerRow } from "../describe";
import { Group } from "../layout";
import { PictureSheet, SpokenRow } from "../session";
import { CUE_ICONS } from "../text";

export const editButtonOf = (t: TFunction, { source }: Word) =>
  source === "custom"
    ? { icon: "edit" as const, label: t("common.edit") }
    : { icon: "tune" as const, label: t("words.customize") };

export function WordPreview({ word, onClose }: { word: Word; onClose: () => void }) {
  const t = useTexts();
  const voice = useVoice();
  const cues = word.cues.filter(({ level, text }) => !isWordItself(level) || text !== word.text);
  usePrepared([word, ...cues, ...word.prompts].map(({ audio }) => audio));

  function edit(): void {
    onClose();
    router.push(`/words/${word.id}`);
  }

  return (
    <PictureSheet
      title={word.text}
      subtitle={`${t(`categories.${word.category}`)} · ${t("words.syllables", { count: word.syllables })}`}
      word={word}
      action={{ ...editButtonOf(t, word), onTap: edit }}
      onClose={onClose}
    >
      <Group heading={t("editor.cues")}>
        {cues.map(({ level, text, audio }) => (
          <SpokenRow
            key={level}
            icon={CUE_ICONS[level]}
            label={text}
            detail={t(`cues.${level}`)}
            clip={audio}
            voice={voice}
          />
        ))}
        <SpokenRow
          icon="print"
          label={word.text}
          detail={
            word.accepted.length > 0
              ? t("words.accepted", { names: word.accepted.join(", ") })
              : t("editor.word")
          }
          clip={word.audio}
          voice={voice}
        />
      </Group>
      {word.prompts.length > 0 && (
        <Group heading={t("editor.prompts")}>
          {word.prompts.map((prompt) => (
            <AnswerRow key={prompt.id} prompt={prompt} voice={voice} />
          ))}
        </Group>
      )}
    </PictureSheet>
  );
}

import { useTexts } from "../../contexts/texts";
import { useVoice } from "../../hooks/useVoice";
import type { Question } from "../../therapy/contentPack";
import type { PromptId } from "../../therapy/vocabulary";
import type { Prompt, Word } from "../../therapy/word";
import { Group } from "../layout";
import { PictureSheet, SpokenRow } from "../session";
import { PROMPT_ICONS } from "../text";
import { AnswerRow } from "./Answer";

interface Props {
  word: Word;
  prompts: Prompt[];
  revealed: PromptId[];
  questionOf: (id: PromptId) => Question;
  onClose: () => void;
}

/** The answers found so far, as an outline for a whole description. The rest stay questions. */
export function Outline({ word, prompts, revealed, questionOf, onClose }: Props) {
  const t = useTexts();
  const voice = useVoice();
  const found = prompts.filter(({ id }) => revealed.includes(id));
  const open = prompts.filter(({ id }) => !revealed.includes(id));
  return (
    <PictureSheet
      title={t("describe.tellAll")}
      subtitle={t("describe.tellAllHint")}
      word={word}
      onClose={onClose}
    >
      {found.length > 0 && (
        <Group heading={t("describe.found")}>
          {found.map((prompt) => (
            <AnswerRow key={prompt.id} prompt={prompt} voice={voice} />
          ))}
        </Group>
      )}
      {open.length > 0 && (
        <Group heading={t("describe.stillOpen")}>
          {open.map(({ id }) => (
            <SpokenRow
              key={id}
              icon={PROMPT_ICONS[id]}
              tone="soft"
              label={questionOf(id).text}
              clip={questionOf(id).audio}
              voice={voice}
            />
          ))}
        </Group>
      )}
    </PictureSheet>
  );
}

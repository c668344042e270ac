import { range } from "es-toolkit/math/range";
import type { TFunction } from "i18next";
import styled from "styled-components/native";

import { TARGET } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import type { Voice } from "../../hooks/useVoice";
import type { Prompt, Word } from "../../therapy/word";
import { Button } from "../button";
import { Row } from "../layout";
import { Caption, SpokenCaption, SpokenRow } from "../session";
import { PROMPT_ICONS } from "../text";

const answerText = (t: TFunction, { answer, near }: Prompt): string =>
  near ? t("describe.nearRhyme", { answer }) : answer;

export function AnswerRow({ prompt, voice }: Pick<Props, "prompt" | "voice">) {
  const t = useTexts();
  return (
    <SpokenRow
      icon={PROMPT_ICONS[prompt.id]}
      label={answerText(t, prompt)}
      detail={t(`prompts.${prompt.id}`)}
      clip={prompt.audio}
      voice={voice}
    />
  );
}

interface Props {
  word: Word;
  prompt: Prompt;
  question: string;
  isRevealed: boolean;
  voice: Voice;
  onReveal: () => void;
}

/** The question comes first, since people gain from the features that they find themselves. */
export function Answer({ word, prompt, question, isRevealed, voice, onReveal }: Props) {
  const t = useTexts();
  return (
    <Exchange>
      <Caption text={question} />
      {isRevealed ? (
        <Bubble>
          <SpokenCaption
            kind="hint"
            tone="accent"
            text={answerText(t, prompt)}
            clip={prompt.audio}
            voice={voice}
          >
            {prompt.id === "syllables" ? (
              <Row $gap={4}>
                {range(word.syllables).map((beat) => (
                  <Beat key={beat} testID="beat" />
                ))}
              </Row>
            ) : undefined}
          </SpokenCaption>
        </Bubble>
      ) : (
        <Button icon="show" label={t("session.showAnswer")} onTap={onReveal} />
      )}
    </Exchange>
  );
}

const Exchange = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: 560px;
  max-height: 160px;
  margin: auto 0;
`;

const Bubble = styled.View`
  height: ${TARGET}px;
  padding: 0 10px;
  border-radius: ${TARGET / 2}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Beat = styled.View`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

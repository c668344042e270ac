import { useState } from "react";

import { useTexts } from "../../contexts/texts";
import { useItemState } from "../../hooks/useItemState";
import { useCurrentItem } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { usePrepared, useVoice } from "../../hooks/useVoice";
import type { Question } from "../../therapy/contentPack";
import { promptsIn } from "../../therapy/pool";
import type { Session } from "../../therapy/session";
import type { PromptId } from "../../therapy/vocabulary";
import { Button } from "../button";
import { Caption, MoveButton, SpokenCaption, TherapyFrame, TopBar } from "../session";
import { promptState } from "../tile";
import { Answer } from "./Answer";
import { Outline } from "./Outline";
import { PromptRing } from "./PromptRing";

export function Describe({ session }: { session: Session }) {
  const t = useTexts();
  const { position, settings } = session;
  const { trial, word, upcoming, step } = useCurrentItem(session);
  const questions = useAppSelector((state) => state.pack.questions);
  const voice = useVoice(position);
  const [shown, show] = useItemState<PromptId | "word">(position);
  const [isOutlining, setOutlining] = useState(false);
  const prompts = promptsIn(word, settings.prompts);
  const asked = prompts.find(({ id }) => id === shown);
  const questionOf = (id: PromptId): Question =>
    (word.person && questions[id].person) || questions[id];
  usePrepared(
    upcoming.flatMap((item) => [
      item.audio,
      ...item.prompts.flatMap(({ id, audio }) => [questionOf(id).audio, audio]),
    ])
  );

  function ask(prompt: PromptId): void {
    voice.say(questionOf(prompt).audio);
    show(prompt);
    step({ kind: "ask", prompt });
  }

  function showWord(): void {
    voice.say(word.audio);
    show("word");
    step({ kind: "showAnswer" });
  }

  const restingCaption =
    shown === "word" ? (
      <SpokenCaption kind="word" text={word.text} clip={word.audio} voice={voice} />
    ) : (
      <Caption kind="hint" text={t("describe.hint")} />
    );

  return (
    <>
      <TherapyFrame
        topBar={<TopBar session={session} />}
        stage={
          <PromptRing
            position={position}
            words={upcoming}
            prompts={prompts.map(({ id }) => id)}
            stateOf={(id) => promptState(id, shown, trial.promptsAsked, voice.isBusy)}
            onTap={ask}
          />
        }
        captionHeight={96}
        caption={
          asked ? (
            <Answer
              word={word}
              prompt={asked}
              question={questionOf(asked.id).text}
              isRevealed={trial.promptsRevealed.includes(asked.id)}
              voice={voice}
              onReveal={() => step({ kind: "reveal", prompt: asked.id })}
            />
          ) : (
            restingCaption
          )
        }
        actions={
          <>
            <MoveButton by={-1} disabled={position === 0} />
            <Button
              stacked
              grow={1}
              icon={voice.canSay(word.audio) ? "speaker" : "mute"}
              label={t("describe.word")}
              onTap={showWord}
            />
            <Button
              stacked
              grow={1.3}
              icon="sentence"
              label={t("describe.tellAll")}
              onTap={() => setOutlining(true)}
            />
            <MoveButton by={1} />
          </>
        }
      />
      {isOutlining && (
        <Outline
          word={word}
          prompts={prompts}
          revealed={trial.promptsRevealed}
          questionOf={questionOf}
          onClose={() => setOutlining(false)}
        />
      )}
    </>
  );
}

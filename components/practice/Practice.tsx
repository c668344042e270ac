import { useTexts } from "../../contexts/texts";
import { useItemState } from "../../hooks/useItemState";
import { useCurrentItem } from "../../hooks/useSession";
import { useTimedCue } from "../../hooks/useTimedCue";
import { usePrepared, useVoice } from "../../hooks/useVoice";
import { nextCue } from "../../therapy/cues";
import type { Session, Step } from "../../therapy/session";
import type { CueLevel } from "../../therapy/vocabulary";
import { cueOf, type Word } from "../../therapy/word";
import { Button } from "../button";
import { MoveButton, PictureStage, TherapyFrame, TopBar } from "../session";
import { CueTiles } from "./CueTiles";
import { PracticeCaption, type Shown } from "./PracticeCaption";

export function Practice({ session }: { session: Session }) {
  const t = useTexts();
  const { position, settings } = session;
  const { hasBegun, trial, word, upcoming, step } = useCurrentItem(session);
  const voice = useVoice(position);
  const [shown, show] = useItemState<Shown>(position);
  const isCorrect = trial.outcome === "correct";
  const suggested = isCorrect ? undefined : nextCue(word, settings.cueSequence, trial.cuesUsed);
  usePrepared(upcoming.flatMap(({ audio, cues }) => [audio, ...cues.map((cue) => cue.audio)]));

  function giveCue(level: CueLevel): void {
    voice.say(cueOf(word, level)?.audio);
    show(level);
    step({ kind: "cue", level });
  }

  function showAnswer(...scoring: Step[]): void {
    voice.say(word.audio);
    show("answer");
    step(...scoring, { kind: "showAnswer" });
  }

  function markNotYet(): void {
    voice.say(undefined);
    show("notYet");
    step({ kind: "score", outcome: "incorrect" });
  }

  useTimedCue(
    {
      seconds: settings.autoCueSeconds,
      position,
      level: suggested,
      isPaused: !hasBegun || voice.isBusy || trial.answerShown,
    },
    giveCue
  );

  function coverOf(pictured: Word) {
    const isAnswered = pictured.id === word.id && trial.answerShown;
    const isHidden = settings.hidePicture && cueOf(pictured, 1) && !isAnswered;
    return isHidden ? { icon: "listen" as const, label: t("practice.pictureHidden") } : undefined;
  }

  const tiles = (isLadder: boolean) => (
    <CueTiles
      word={word}
      sequence={settings.cueSequence}
      used={trial.cuesUsed}
      suggested={suggested}
      voice={voice}
      isLadder={isLadder}
      onTap={giveCue}
      current={shown}
    />
  );

  return (
    <TherapyFrame
      topBar={<TopBar session={session} />}
      stage={<PictureStage words={upcoming} coverOf={coverOf} />}
      caption={
        <PracticeCaption
          word={word}
          shown={shown ?? (isCorrect ? "answer" : undefined)}
          suggested={suggested}
          voice={voice}
        />
      }
      tools={settings.cueSequence.length > 0 ? tiles : undefined}
      actions={
        <>
          {settings.scoring ? (
            <>
              <Button
                stacked
                grow={1}
                role="radio"
                checked={isCorrect}
                look={isCorrect ? "correctChosen" : "correct"}
                icon={isCorrect ? "checked" : "check"}
                label={t("outcomes.correct")}
                onTap={() => showAnswer({ kind: "score", outcome: "correct" })}
              />
              <Button
                stacked
                grow={1}
                role="radio"
                checked={trial.outcome === "incorrect"}
                look={trial.outcome === "incorrect" ? "notYetChosen" : "notYet"}
                icon="again"
                label={t("practice.notYet")}
                onTap={markNotYet}
              />
            </>
          ) : (
            <Button
              stacked
              grow={2}
              look="chosen"
              icon="show"
              label={t("session.showAnswer")}
              onTap={() => showAnswer()}
            />
          )}
          <MoveButton by={1} />
        </>
      }
    />
  );
}

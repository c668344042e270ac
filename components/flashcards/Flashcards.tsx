import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useItemState } from "../../hooks/useItemState";
import { useCurrentItem } from "../../hooks/useSession";
import { useAppSelector } from "../../hooks/useStore";
import { usePrepared, useVoice } from "../../hooks/useVoice";
import type { Session } from "../../therapy/session";
import { SENTENCE_PROMPTS, type SentencePromptId } from "../../therapy/vocabulary";
import { Button } from "../button";
import { Grid } from "../layout";
import {
  Caption,
  MoveButton,
  PictureStage,
  speakerIcon,
  SpokenCaption,
  TherapyFrame,
  TopBar,
} from "../session";
import { SENTENCE_ICONS } from "../text";
import { promptState, Tile } from "../tile";
import { VerbsShortcut } from "./VerbsShortcut";

/** Five tiles fit one row of an upright phone from this width. */
const FIVE_ACROSS = 384;

export function Flashcards({ session }: { session: Session }) {
  const t = useTexts();
  const { gap, width, textScale, isWide } = useTheme().layout;
  const { position } = session;
  const { trial, word, upcoming, step } = useCurrentItem(session);
  const questions = useAppSelector((state) => state.pack.sentenceQuestions);
  const voice = useVoice(position);
  const [shown, show] = useItemState<SentencePromptId | "print" | "speech">(position);
  const canSay = voice.canSay(word.audio);
  const isPrinted = shown === "print" || (shown === "speech" && !canSay);
  const question = shown && shown !== "print" && shown !== "speech" && questions[shown];
  usePrepared([...upcoming, ...Object.values(questions)].map(({ audio }) => audio));

  function hear(): void {
    voice.say(word.audio);
    show(shown === "print" ? shown : "speech");
    step({ kind: "cue", level: canSay ? 6 : 5 });
  }

  function togglePrint(): void {
    show(isPrinted ? undefined : "print");
    step({ kind: "cue", level: 5 });
  }

  function ask(prompt: SentencePromptId): void {
    voice.say(questions[prompt].audio);
    show(prompt);
    step({ kind: "askSentence", prompt });
  }

  const sentenceTiles = (isLadder: boolean) => (
    <Grid columns={isLadder ? 1 : !isWide && width / textScale >= FIVE_ACROSS ? 5 : 3} gap={gap}>
      {SENTENCE_PROMPTS.map((id) => (
        <Tile
          key={id}
          icon={SENTENCE_ICONS[id]}
          label={t(`sentencePrompts.${id}`)}
          state={promptState(id, shown, trial.sentencePrompts, voice.isBusy)}
          onTap={() => ask(id)}
        />
      ))}
    </Grid>
  );

  return (
    <TherapyFrame
      topBar={
        <TopBar session={session}>
          <VerbsShortcut session={session} />
        </TopBar>
      }
      stage={<PictureStage words={upcoming} />}
      caption={
        question ? (
          <SpokenCaption text={question.text} clip={question.audio} voice={voice} />
        ) : (
          <Caption
            kind={isPrinted ? "word" : "hint"}
            icon={isPrinted || word.type === "noun" ? undefined : word.type}
            text={isPrinted ? word.text : t(`flashcards.ask.${word.type}`)}
          />
        )
      }
      tools={word.type === "verb" ? sentenceTiles : undefined}
      actions={
        <>
          <MoveButton by={-1} disabled={position === 0} />
          <Button
            stacked
            grow={1}
            look={isPrinted ? "chosen" : "plain"}
            icon="print"
            label={t(isPrinted ? "flashcards.hide" : "flashcards.show")}
            onTap={togglePrint}
          />
          <Button
            stacked
            grow={1}
            look={canSay ? "chosen" : "muted"}
            icon={speakerIcon(voice, word.audio)}
            label={t("flashcards.hear")}
            onTap={hear}
          />
          <MoveButton by={1} />
        </>
      }
    />
  );
}

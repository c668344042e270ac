import { useTexts } from "../../contexts/texts";
import type { Voice } from "../../hooks/useVoice";
import type { CueLevel } from "../../therapy/vocabulary";
import { cueOf, type Word } from "../../therapy/word";
import { Caption, SpokenCaption } from "../session";

export type Shown = CueLevel | "answer" | "notYet";

interface Props {
  word: Word;
  shown: Shown | undefined;
  suggested: CueLevel | undefined;
  voice: Voice;
}

export function PracticeCaption({ word, shown, suggested, voice }: Props) {
  const t = useTexts();
  if (shown === "answer") {
    return <SpokenCaption kind="word" text={word.text} clip={word.audio} voice={voice} />;
  }
  if (shown === "notYet") {
    return (
      <Caption
        kind="hint"
        tone="notYet"
        text={
          suggested ? t("practice.tryCue", { cue: t(`cues.${suggested}`) }) : t("practice.tryAgain")
        }
      />
    );
  }
  const cue = shown && cueOf(word, shown);
  if (!cue) {
    return <Caption kind="hint" text={t("session.askName")} />;
  }
  // The written word is silent and the spoken word unseen, or reading and repeating would merge.
  if (cue.level === 5) {
    return <Caption kind="word" text={cue.text} />;
  }
  if (cue.level === 6 && voice.canSay(cue.audio)) {
    return <SpokenCaption text={t("practice.listenAndSay")} clip={cue.audio} voice={voice} />;
  }
  const text = cue.level === 4 ? t("practice.sound", { sound: cue.text }) : cue.text;
  return (
    <SpokenCaption
      kind={cue.level >= 4 ? "word" : "cue"}
      text={text}
      clip={cue.audio}
      voice={voice}
    />
  );
}

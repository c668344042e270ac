import { compact } from "es-toolkit/array/compact";
import { omit } from "es-toolkit/object/omit";

import { useTexts } from "../../contexts/texts";
import { useAppSelector } from "../../hooks/useStore";
import { CUE_KINDS, CUE_LEVELS, PROMPTS } from "../../therapy/vocabulary";
import { ANSWER_LIMIT, CUE_LIMIT } from "../../therapy/wordForm";
import { Choices, Field, Fold, Notice } from "../form";
import { Group } from "../layout";
import { CUE_ICONS, PROMPT_ICONS } from "../text";
import type { Editing } from "./editing";

/** The cues and the Describe prompts, folded away until they are wanted. */
export function TextsSection({ form: { cues, answers }, onChange, problemOf }: Editing) {
  const t = useTexts();
  const questions = useAppSelector((state) => state.pack.questions);
  const picked = PROMPTS.filter((id) => id in answers);
  return (
    <Group>
      <Fold
        icon="definition"
        label={t("editor.cues")}
        detail={t("editor.cuesWritten", { count: compact(Object.values(cues)).length })}
        pinned={Boolean(problemOf("cues"))}
      >
        <Notice icon="mute">{t("editor.noVoice")}</Notice>
        {CUE_LEVELS.map((level) => (
          <Field
            key={level}
            icon={CUE_ICONS[level]}
            label={t(`cues.${level}`)}
            placeholder={t(`editor.cueHints.${level}`)}
            multiline={level <= 3}
            value={cues[CUE_KINDS[level]]}
            error={problemOf(`cues.${CUE_KINDS[level]}`, CUE_LIMIT)}
            onChangeText={(text) => onChange({ cues: { ...cues, [CUE_KINDS[level]]: text } })}
          />
        ))}
      </Fold>
      <Fold
        icon="describe"
        label={t("editor.prompts")}
        detail={t("editor.promptsPicked", { count: picked.length })}
        pinned={Boolean(problemOf("answers"))}
      >
        <Choices
          columns={3}
          options={PROMPTS.map((value) => ({
            value,
            icon: PROMPT_ICONS[value],
            label: t(`prompts.${value}`),
          }))}
          chosen={picked}
          onTap={(id) =>
            onChange({ answers: id in answers ? omit(answers, [id]) : { ...answers, [id]: "" } })
          }
        />
        {picked.map((id) => (
          <Field
            key={id}
            icon={PROMPT_ICONS[id]}
            label={questions[id].text}
            autoCapitalize="none"
            value={answers[id]}
            error={problemOf(`answers.${id}`, ANSWER_LIMIT)}
            onChangeText={(text) => onChange({ answers: { ...answers, [id]: text } })}
          />
        ))}
      </Fold>
    </Group>
  );
}

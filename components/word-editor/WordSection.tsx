import { xor } from "es-toolkit/array/xor";
import { range } from "es-toolkit/math/range";
import { useState } from "react";

import { useTexts } from "../../contexts/texts";
import { useClientName, useUnlessDeleted } from "../../hooks/useClient";
import { useAppSelector } from "../../hooks/useStore";
import { selectActiveClientId, selectListings } from "../../store/selectors";
import { fold, spelling } from "../../therapy/text";
import { CATEGORIES, LANGUAGES, NOUN_CATEGORIES } from "../../therapy/vocabulary";
import type { Word } from "../../therapy/word";
import {
  afterRetyping,
  MOST_SYLLABLES,
  possibleParts,
  toForm,
  type WordForm,
  USUAL_CATEGORIES,
  WORD_LIMIT,
} from "../../therapy/wordForm";
import {
  categoryOptions,
  Choices,
  Field,
  languageOptions,
  Notice,
  Picker,
  Problem,
  wordTypeOptions,
} from "../form";
import { Card, Grid, Section } from "../layout";
import type { Editing } from "./editing";

export function WordSection({
  form,
  onChange,
  problemOf,
  builtIn,
  saved,
}: Editing & { builtIn?: Word; saved: WordForm }) {
  const t = useTexts();
  const [typed, folded] = [spelling(form.text), fold(form.text)];
  const isRepeat = useAppSelector(
    (state) =>
      !builtIn &&
      selectListings(state).some(
        ({ key, word }) =>
          key === folded &&
          word.language === form.language &&
          spelling(word.text) === typed &&
          word.source !== "custom"
      )
  );
  return (
    <Card>
      <Field
        label={t("editor.word")}
        value={form.text}
        autoCapitalize="none"
        error={problemOf("text", WORD_LIMIT)}
        onChangeText={(text) =>
          onChange({
            text,
            ...afterRetyping(form, text, builtIn ? [saved, toForm(builtIn)] : []),
          })
        }
      />
      {isRepeat && <Notice>{t("editor.repeats")}</Notice>}
      {builtIn && typed !== spelling(builtIn.text) && <Notice>{t("editor.renamed")}</Notice>}
      <Grid columns={2} gap={6}>
        {!builtIn && (
          <Picker
            label={t("editor.type")}
            options={wordTypeOptions(t)}
            value={form.type}
            onChange={(type) =>
              type !== form.type && onChange({ type, category: USUAL_CATEGORIES[type] })
            }
          />
        )}
        <Picker
          label={t("editor.category")}
          options={categoryOptions(t, form.type === "noun" ? NOUN_CATEGORIES : CATEGORIES)}
          value={form.category}
          onChange={(category) => onChange({ category })}
        />
        <Picker
          label={t("editor.syllables")}
          options={range(1, MOST_SYLLABLES + 1).map((value) => ({ value, label: String(value) }))}
          value={form.syllables}
          onChange={(syllables) => onChange({ syllables })}
        />
        {!builtIn && (
          <Picker
            label={t("editor.language")}
            options={languageOptions(t, LANGUAGES)}
            value={form.language}
            onChange={(language) => onChange({ language })}
          />
        )}
      </Grid>
    </Card>
  );
}

export function PartsSection({ form, onChange, problemOf }: Editing) {
  const t = useTexts();
  const parts = possibleParts(form);
  return (
    <Section heading={t("editor.parts")}>
      <Card>
        <Choices
          columns={3}
          options={parts.map((value) => ({ value, icon: value, label: t(`parts.${value}`) }))}
          chosen={form.parts}
          onTap={(part) => onChange({ parts: xor(form.parts, [part]) })}
        />
        {!parts.includes("describe") && (
          <Notice>
            {t(form.type === "noun" ? "editor.needsPrompt" : "editor.flashcardsOnly")}
          </Notice>
        )}
        <Problem>{problemOf("parts")}</Problem>
      </Card>
    </Section>
  );
}

export function OwnerSection({ form, onChange }: Editing) {
  const t = useTexts();
  const activeId = useAppSelector(selectActiveClientId);
  const [offeredId] = useState(form.ownerId ?? activeId);
  const clientId = useUnlessDeleted(offeredId);
  const name = useClientName(clientId);
  return (
    <Section heading={t("editor.owner")}>
      <Card>
        {clientId ? (
          <Choices
            options={[
              { value: "client", icon: "client", label: name },
              { value: "everyone", icon: "clients", label: t("editor.everyone") },
            ]}
            chosen={form.ownerId ? "client" : "everyone"}
            onTap={(who) => onChange({ ownerId: who === "client" ? clientId : null })}
          />
        ) : (
          <Notice icon="clients">{t("editor.forEveryone")}</Notice>
        )}
      </Card>
    </Section>
  );
}

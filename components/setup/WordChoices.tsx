import { xor } from "es-toolkit/array/xor";
import { range } from "es-toolkit/math/range";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { router } from "expo-router";
import { useDeferredValue } from "react";

import { useTexts } from "../../contexts/texts";
import { wordListHref } from "../../hooks/navigation";
import { useAppSelector } from "../../hooks/useStore";
import { selectListSize } from "../../store/selectors";
import type { ClientId } from "../../therapy/client";
import { syllablesLabel } from "../../therapy/documents/phrases";
import {
  DEFAULT_SETUPS,
  OPEN_SYLLABLES,
  type Setup,
  type SetupPart,
  VERBS_ONLY,
  WORD_SOURCES,
} from "../../therapy/setup";
import { CATEGORIES, NOUN_CATEGORIES } from "../../therapy/vocabulary";
import {
  categoryFilterOptions,
  CheckRow,
  Choices,
  Fold,
  LinkRow,
  Picker,
  wordTypeOptions,
} from "../form";
import { Grid, Group, Inset } from "../layout";

const SOURCE_ICONS = { all: "words", mine: "camera", list: "list" } as const;

interface Props {
  part: SetupPart;
  clientId: ClientId;
  setup: Setup;
  onChange: (change: Partial<Setup>) => void;
}

export function WordChoices({ part, clientId, setup, onChange }: Props) {
  const t = useTexts();
  const { source, categories, types, syllableMin, syllableMax } = setup;
  const count = useAppSelector((state) => selectListSize(state, clientId));
  // The source is ticked at once, and the rows that depend on it follow.
  const isFiltered = useDeferredValue(source !== "list");
  const hasTypes = isFiltered && part === "flashcards";
  const isVerbsOnly = isEqual(types, VERBS_ONLY.types);
  const syllables = range(1, OPEN_SYLLABLES + 1).map((value) => ({
    value,
    label: syllablesLabel(value),
  }));

  return (
    <Group heading={t("setup.words")}>
      <Inset>
        <Choices
          options={WORD_SOURCES.map((value) => ({
            value,
            icon: SOURCE_ICONS[value],
            label: t(`sources.${value}`),
          }))}
          chosen={source}
          onTap={(chosen) => onChange({ source: chosen })}
        />
      </Inset>
      {!isFiltered && (
        <LinkRow
          icon="edit"
          label={t("wordList.edit")}
          detail={t("wordList.size", { count })}
          onTap={() => router.push(wordListHref(clientId))}
        />
      )}
      {hasTypes && (
        <CheckRow
          icon="verb"
          label={t("setup.verbsOnly")}
          checked={isVerbsOnly}
          onTap={() =>
            onChange(isVerbsOnly ? { types: DEFAULT_SETUPS.flashcards.types } : VERBS_ONLY)
          }
        />
      )}
      {hasTypes && (
        <Inset>
          <Choices
            options={wordTypeOptions(t)}
            chosen={types}
            onTap={(type) => onChange({ types: xor(types, [type]) })}
          />
        </Inset>
      )}
      {isFiltered && (
        <Fold
          icon="category"
          label={t("setup.categories")}
          detail={
            categories.map((category) => t(`categories.${category}`)).join(", ") ||
            t("categories.all")
          }
        >
          <Choices
            columns={3}
            options={categoryFilterOptions(t, part === "flashcards" ? CATEGORIES : NOUN_CATEGORIES)}
            chosen={categories.length > 0 ? categories : ["all" as const]}
            onTap={(category) =>
              onChange({ categories: category === "all" ? [] : xor(categories, [category]) })
            }
          />
        </Fold>
      )}
      {isFiltered && (
        <Inset>
          <Grid columns={2} gap={6}>
            <Picker
              label={t("setup.syllablesFrom")}
              options={syllables}
              value={syllableMin}
              onChange={(least) =>
                onChange({ syllableMin: least, syllableMax: Math.max(least, syllableMax) })
              }
            />
            <Picker
              label={t("setup.syllablesTo")}
              options={syllables}
              value={syllableMax}
              onChange={(most) =>
                onChange({ syllableMax: most, syllableMin: Math.min(most, syllableMin) })
              }
            />
          </Grid>
        </Inset>
      )}
    </Group>
  );
}

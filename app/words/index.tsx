import { noop } from "es-toolkit/function/noop";
import { router } from "expo-router";
import { useEffect, useState } from "react";

import { DeleteDialog } from "../../components/dialog";
import { Picker } from "../../components/form";
import { ListScreen } from "../../components/list";
import { EmptyState } from "../../components/screen";
import { SwitchAll, useWordSearch, WordPreview, WordRow } from "../../components/words";
import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { findMissingPhotos } from "../../store/wordActions";
import { NEW_WORD, wordsDeleted } from "../../store/words";
import { CATEGORIES } from "../../therapy/vocabulary";
import { pictureOf, type Word } from "../../therapy/word";

const SHOWS = [
  { value: "all", icon: "all" },
  { value: "custom", icon: "camera" },
  { value: "customized", icon: "tune" },
  { value: "off", icon: "off" },
  { value: "missing", icon: "noPicture" },
] as const;

export default function WordManager() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const [show, setShow] = useState<(typeof SHOWS)[number]["value"]>("all");
  const [previewed, setPreviewed] = useState<Word>();
  const [doomed, setDoomed] = useState<Word>();
  // Each is watched only by the filter that needs it, so that a switch redraws one row.
  const switches = useAppSelector((state) => show === "off" && state.settings.enabledOverrides);
  const missing = useAppSelector((state) => show === "missing" && state.runtime.missingPictures);
  // If the folder cannot be listed, a row is still flagged when its own picture fails.
  useEffect(() => void dispatch(findMissingPhotos()).catch(noop), [dispatch]);

  const { words, renderSearch } = useWordSearch(
    CATEGORIES,
    (word) =>
      show === "all" ||
      word.source === show ||
      (switches && switches[word.id] === false) ||
      (missing && missing.includes(pictureOf(word)))
  );

  return (
    <>
      <ListScreen
        title={t("words.title")}
        action={{
          icon: "add",
          label: t("words.add"),
          onTap: () => router.push(`/words/${NEW_WORD}`),
        }}
        header={
          <>
            {renderSearch(
              <Picker
                label={t("words.show")}
                options={SHOWS.map((option) => ({
                  ...option,
                  label: t(`words.shows.${option.value}`),
                }))}
                value={show}
                onChange={setShow}
              />
            )}
            <SwitchAll words={words} />
          </>
        }
        empty={
          <EmptyState icon="search" title={t("words.noMatch")} body={t("words.noMatchHint")} />
        }
        items={words}
        itemHeight={76}
        renderItem={(word) => <WordRow word={word} onPreview={setPreviewed} onDelete={setDoomed} />}
      />
      {previewed && <WordPreview word={previewed} onClose={() => setPreviewed(undefined)} />}
      {doomed && (
        <DeleteDialog
          title={t("common.deleteTitle", { name: doomed.text })}
          body={t("words.deleteBody")}
          onDelete={() => dispatch(wordsDeleted([doomed.id]))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

import { useEffect, useState } from "react";
import * as v from "valibot";

import { useTexts } from "../../contexts/texts";
import { goBack, useLeaveGuard } from "../../hooks/navigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectActiveClientId, selectBuiltInsById } from "../../store/selectors";
import { changeDraft, restoreWord, saveWord } from "../../store/wordActions";
import { draftClosed, draftIdOf, NEW_WORD, newDraftId } from "../../store/words";
import type { Word } from "../../therapy/word";
import { blankForm, toForm, type WordForm, wordFormSchema } from "../../therapy/wordForm";
import { Dialog } from "../dialog";
import { LinkRow, problemText } from "../form";
import { Group, Halves } from "../layout";
import { ScrollScreen } from "../screen";
import type { Editing } from "./editing";
import { PhotoSection } from "./PhotoSection";
import { TextsSection } from "./TextsSection";
import { OwnerSection, PartsSection, WordSection } from "./WordSection";

const fieldOf = (issue: v.GenericIssue): string => v.getDotPath(issue) ?? "";

/** Edits a word of the user's, customizes a built-in one or, given none, makes a new one. */
export function WordEditor({ word }: { word?: Word }) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const clientId = useAppSelector(selectActiveClientId);
  const language = useAppSelector((state) => state.pack.language);
  const id = word?.id ?? NEW_WORD;
  const draftId = word ? draftIdOf(word) : newDraftId(clientId);
  const builtIn = useAppSelector((state) => selectBuiltInsById(state)[id]);

  const draft = useAppSelector((state): WordForm | undefined => state.drafts[draftId]);
  const saved = word ? toForm(word) : blankForm(clientId, language);
  const form = draft ?? saved;
  const check = () => v.safeParse(wordFormSchema(!builtIn), form);
  const [flagged, setFlagged] = useState<string[]>([]);
  const [rewinds, setRewinds] = useState(0);
  const [stage, setStage] = useState<"restoring" | "done">();
  const leaving = useLeaveGuard(Boolean(draft));

  // Leaving waits for the render in which the guard is lifted.
  useEffect(() => {
    if (stage === "done") {
      goBack();
    }
  }, [stage]);

  // Only what was wrong when Save was tapped is flagged, so a field just added is not scolded.
  const found = flagged.length > 0 ? check().issues : undefined;
  const issues = found?.filter((issue) => flagged.includes(fieldOf(issue))) ?? [];
  const editing: Editing = {
    form,
    onChange: (change) => dispatch(changeDraft(draftId, saved, change)),
    problemOf: (field, limit) =>
      problemText(
        t,
        issues.find((issue) => fieldOf(issue).startsWith(field)),
        limit
      ),
  };

  function finish(): void {
    dispatch(draftClosed(draftId));
    setStage("done");
  }

  function save(): void {
    const checked = check();
    if (checked.success) {
      dispatch(saveWord(id, checked.output));
      return finish();
    }
    const paths = checked.issues.map(fieldOf);
    setFlagged(paths);
    setRewinds(rewinds + Number(paths.includes("photo") || paths.includes("text")));
  }

  function restore(): void {
    dispatch(restoreWord(id));
    finish();
  }

  function discard(): void {
    leaving?.leave();
    dispatch(draftClosed(draftId));
  }

  return (
    <ScrollScreen
      title={t(builtIn ? "words.customize" : word ? "editor.editTitle" : "words.add")}
      subtitle={builtIn && t("editor.builtInNote")}
      rewinds={rewinds}
      status={issues.length > 0 ? t("editor.toFix", { count: issues.length }) : undefined}
      action={{ icon: "check", label: t("common.save"), onTap: save }}
    >
      <Halves
        first={
          <>
            <PhotoSection {...editing} image={builtIn?.image} />
            <WordSection {...editing} builtIn={builtIn} saved={saved} />
            {!builtIn && <OwnerSection {...editing} />}
          </>
        }
        second={
          <>
            <TextsSection {...editing} />
            <PartsSection {...editing} />
            {word?.source === "customized" && (
              <Group>
                <LinkRow
                  icon="undo"
                  label={t("editor.restore")}
                  detail={t("editor.restoreBody")}
                  onTap={() => setStage("restoring")}
                />
              </Group>
            )}
          </>
        }
      />
      {stage === "restoring" && (
        <Dialog
          title={t("editor.restoreTitle")}
          body={t("editor.restoreBody")}
          confirm={{ label: t("editor.restore"), icon: "undo", onTap: restore }}
          onClose={() => setStage(undefined)}
        />
      )}
      {leaving && (
        <Dialog
          title={t("editor.leaveTitle")}
          body={t("editor.leaveBody")}
          cancelLabel={t("editor.keepEditing")}
          confirm={{ label: t("editor.discard"), icon: "delete", look: "danger", onTap: discard }}
          onClose={leaving.stay}
        />
      )}
    </ScrollScreen>
  );
}

import { useState } from "react";
import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useLeaveGuard, useUnloadGuard } from "../../hooks/navigation";
import { useItemState } from "../../hooks/useItemState";
import { useCurrentItem } from "../../hooks/useSession";
import { useAppDispatch } from "../../hooks/useStore";
import { endActiveSession } from "../../store/sessionActions";
import {
  isFullyMarked,
  NOTE_LIMIT,
  noteSchema,
  type Session,
  type Step,
} from "../../therapy/session";
import { Button } from "../button";
import { Dialog, TextDialog } from "../dialog";
import { Grid } from "../layout";
import { Caption, PictureStage, TherapyFrame, TopBar } from "../session";
import { Tile } from "../tile";

const MARKS = [
  { outcome: "noResponse", icon: "silence", look: "plain" },
  { outcome: "incorrect", icon: "minus", look: "notYet" },
  { outcome: "correct", icon: "check", look: "correct" },
] as const;

export function NamingTest({ session }: { session: Session }) {
  const t = useTexts();
  const { gap } = useTheme().layout;
  const dispatch = useAppDispatch();
  const { position, trials } = session;
  const { hasBegun, trial, word, upcoming, step } = useCurrentItem(session);
  const [isPeeking, setPeeking] = useItemState<boolean>(position);
  const [dialog, setDialog] = useState<"leave" | "note">();
  const leaving = useLeaveGuard(hasBegun);
  useUnloadGuard(hasBegun);
  // After the last mark the test waits, so that this mark too can be undone.
  const isDone = isFullyMarked(session);
  const end = (): void => dispatch(endActiveSession("complete"));
  const onward: Step[] = position < trials.length - 1 ? [{ kind: "move", by: 1 }] : [];
  const backward: Step[] = isDone ? [] : [{ kind: "move", by: -1 }];

  function closeDialog(): void {
    setDialog(undefined);
    leaving?.stay();
  }

  const target =
    word.accepted.length > 0
      ? t("test.targetWithOthers", { word: word.text, others: word.accepted.join(", ") })
      : word.text;

  return (
    <>
      <TherapyFrame
        topBar={<TopBar session={session} onEnd={isDone ? end : () => setDialog("leave")} />}
        stage={<PictureStage words={upcoming} />}
        caption={
          isPeeking ? (
            <Caption text={target} />
          ) : (
            <Caption kind="hint" text={t(isDone ? "test.done" : "session.askName")} />
          )
        }
        tools={(isLadder) => (
          <Grid columns={isLadder ? 1 : 3} gap={gap}>
            <Tile
              icon="undo"
              label={t("test.undo")}
              state="waiting"
              disabled={position === 0}
              onTap={() => step(...backward, { kind: "score", outcome: "unscored" })}
            />
            <Tile
              icon={isPeeking ? "hide" : "show"}
              label={t(isPeeking ? "test.hideTarget" : "test.peek")}
              state="waiting"
              onTap={() => setPeeking(!isPeeking)}
            />
            <Tile
              icon="note"
              label={t("test.note")}
              state={trial.note ? "used" : "waiting"}
              onTap={() => setDialog("note")}
            />
          </Grid>
        )}
        actions={
          isDone ? (
            <Button
              stacked
              grow={1}
              look="primary"
              icon="reports"
              label={t("test.seeReport")}
              onTap={end}
            />
          ) : (
            MARKS.map(({ outcome, ...look }) => (
              <Button
                key={outcome}
                stacked
                grow={1}
                label={t(`outcomes.${outcome}`)}
                onTap={() => step({ kind: "score", outcome }, ...onward)}
                {...look}
              />
            ))
          )
        }
      />
      {(dialog === "leave" || leaving) && (
        <Dialog
          title={t("test.leaveTitle")}
          body={t(isDone ? "test.done" : "test.leaveBody")}
          cancelLabel={t("test.stay")}
          confirm={{ label: t("test.leave"), icon: "back", onTap: end }}
          onClose={closeDialog}
        />
      )}
      {dialog === "note" && (
        <TextDialog
          title={t("test.note")}
          label={t("test.noteLabel")}
          initial={trial.note}
          schema={noteSchema}
          limit={NOTE_LIMIT}
          onSave={(note) => step({ kind: "note", note })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

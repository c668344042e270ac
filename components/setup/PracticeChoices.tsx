import { isEqual } from "es-toolkit/predicate/isEqual";
import { useDeferredValue } from "react";

import { useTexts } from "../../contexts/texts";
import { useAppSelector } from "../../hooks/useStore";
import { canHidePicture } from "../../therapy/cues";
import type { Setup } from "../../therapy/setup";
import { Button } from "../button";
import { CueSequence } from "../cue-sequence";
import { CheckRow, Notice, PlainRow } from "../form";
import { Fill, Group } from "../layout";

interface Props {
  setup: Setup;
  onChange: (change: Partial<Setup>) => void;
}

export function PracticeChoices({ setup: { cueSequence, scoring, hidePicture }, onChange }: Props) {
  const t = useTexts();
  const usual = useAppSelector((state) => state.settings.cueSequence);
  const sequence = cueSequence ?? usual;
  // The cues move at once, and the notice follows.
  const isOwn = useDeferredValue(Boolean(cueSequence));
  return (
    <>
      <Group heading={t("sequence.title")}>
        <CueSequence
          sequence={sequence}
          onChange={(changed) =>
            onChange({ cueSequence: isEqual(changed, usual) ? null : changed })
          }
        />
        {isOwn && (
          <PlainRow>
            <Fill>
              <Notice>{t("setup.ownSequence")}</Notice>
            </Fill>
            <Button
              stacked
              icon="undo"
              label={t("setup.useDefault")}
              onTap={() => onChange({ cueSequence: null })}
            />
          </PlainRow>
        )}
      </Group>
      <Group>
        <CheckRow
          icon="check"
          label={t("setup.scoring")}
          detail={t("setup.scoringDetail")}
          checked={scoring}
          onTap={() => onChange({ scoring: !scoring })}
        />
        {canHidePicture(sequence) && (
          <CheckRow
            icon="hide"
            label={t("setup.hidePicture")}
            detail={t("setup.hidePictureDetail")}
            checked={hidePicture}
            onTap={() => onChange({ hidePicture: !hidePicture })}
          />
        )}
      </Group>
    </>
  );
}

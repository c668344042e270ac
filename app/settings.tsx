import { router } from "expo-router";
import { useState } from "react";

import { CueSequence } from "../components/cue-sequence";
import { Dialog } from "../components/dialog";
import { CheckRow, Choices, LinkRow, Stepper } from "../components/form";
import { LanguageChoice } from "../components/language";
import { Group, Halves, Inset } from "../components/layout";
import { ScrollScreen } from "../components/screen";
import { SpokenRow } from "../components/session";
import { useTexts } from "../contexts/texts";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { usePrepared, useVoice } from "../hooks/useVoice";
import { selectBuiltInsById } from "../store/selectors";
import { HANDS, type Settings, settingsChanged, wordsSwitched } from "../store/settings";
import type { ContentPack } from "../therapy/contentPack";
import { CUE_WAITS } from "../therapy/setup";
import { isBuiltInId } from "../therapy/word";

const sampleOf = ({ words }: ContentPack) => words[0].cues[0];

export default function SettingsRoute() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const voice = useVoice();
  const { slowSpeech, cueSequence, autoCueSeconds, enabledOverrides, hand } = useAppSelector(
    (state) => state.settings
  );
  const sample = useAppSelector((state) => sampleOf(state.pack));
  const [isResetting, setResetting] = useState(false);

  const offIds = Object.keys(enabledOverrides).filter(isBuiltInId);
  const offCount = useAppSelector(
    (state) => offIds.filter((id) => selectBuiltInsById(state)[id]).length
  );
  const change = (changed: Partial<Settings>): void => void dispatch(settingsChanged(changed));
  usePrepared([sample.audio]);

  function reset(): void {
    dispatch(wordsSwitched({ ids: offIds, on: true }));
    setResetting(false);
  }

  return (
    <ScrollScreen title={t("settings.title")}>
      <Halves
        first={
          <>
            <LanguageChoice onSwitched={(pack) => voice.say(sampleOf(pack).audio)} />
            <Group heading={t("settings.voice")}>
              <CheckRow
                icon="slow"
                label={t("settings.slow")}
                checked={slowSpeech}
                onTap={() => change({ slowSpeech: !slowSpeech })}
              />
              <SpokenRow
                icon="play"
                label={t("settings.sample")}
                detail={sample.text}
                clip={sample.audio}
                voice={voice}
              />
            </Group>
            <Group heading={t("settings.hand")}>
              <Inset>
                <Choices
                  options={HANDS.map((value) => ({
                    value,
                    icon: value === "left" ? "back" : "next",
                    label: t(`settings.hands.${value}`),
                  }))}
                  chosen={hand}
                  onTap={(side) => change({ hand: side })}
                />
              </Inset>
            </Group>
            <Group>
              <LinkRow
                icon="again"
                label={t("settings.reset")}
                detail={t("settings.wordsOff", { count: offCount })}
                onTap={() => setResetting(true)}
              />
              <LinkRow
                icon="info"
                label={t("about.title")}
                detail={t("about.summary")}
                onTap={() => router.push("/about")}
              />
            </Group>
          </>
        }
        second={
          <>
            <Group heading={t("settings.sequence")}>
              <CueSequence
                sequence={cueSequence}
                onChange={(sequence) => change({ cueSequence: sequence })}
              />
            </Group>
            <Group>
              <Stepper
                icon="timer"
                label={t("settings.timing")}
                detail={t("settings.timingDetail")}
                steps={CUE_WAITS}
                value={autoCueSeconds}
                shown={t("settings.seconds", { count: autoCueSeconds })}
                onChange={(seconds) => change({ autoCueSeconds: seconds })}
              />
            </Group>
          </>
        }
      />
      {isResetting && (
        <Dialog
          title={t("settings.resetTitle")}
          body={t("settings.resetBody")}
          confirm={{ label: t("settings.resetConfirm"), icon: "again", onTap: reset }}
          onClose={() => setResetting(false)}
        />
      )}
    </ScrollScreen>
  );
}

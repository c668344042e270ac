import Constants from "expo-constants";
import { router } from "expo-router";

import { LinkRow, PlainRow, RowLabel } from "../components/form";
import { Group, Halves } from "../components/layout";
import { ScrollScreen } from "../components/screen";
import type { IconName } from "../constants/glyphs";
import { useTexts } from "../contexts/texts";
import type { en } from "../locales/en";

export default function About() {
  const t = useTexts();
  const point = (key: keyof typeof en.about.points, icon: IconName) => (
    <PlainRow>
      <RowLabel
        icon={icon}
        label={t(`about.points.${key}.title`)}
        detail={t(`about.points.${key}.body`)}
      />
    </PlainRow>
  );

  return (
    <ScrollScreen
      title={t("about.title")}
      subtitle={t("about.version", { version: Constants.expoConfig?.version })}
    >
      <Halves
        first={
          <Group heading={t("about.guide")}>
            {point("wait", "timer")}
            {point("leastHelp", "definition")}
            {point("sound", "firstSound")}
            {point("finish", "speaker")}
            {point("often", "helper")}
          </Group>
        }
        second={
          <>
            <Group heading={t("about.privacy")}>
              {point("onDevice", "privacy")}
              {point("noBackup", "email")}
            </Group>
            <Group heading={t("about.making")}>
              {point("pictures", "gallery")}
              {point("voice", "practice")}
              {point("words", "words")}
              <LinkRow
                icon="info"
                label={t("credits.title")}
                onTap={() => router.push("/credits")}
              />
            </Group>
          </>
        }
      />
    </ScrollScreen>
  );
}

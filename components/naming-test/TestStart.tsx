import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { beginTest } from "../../store/sessionActions";
import { ActiveClient } from "../clients";
import { Notice, PlainRow, RowLabel } from "../form";
import { Card, Group, Halves } from "../layout";
import { ScrollScreen } from "../screen";

const STEPS = [
  { key: "ask", icon: "gallery" },
  { key: "mark", icon: "check" },
  { key: "peek", icon: "show" },
  { key: "note", icon: "note" },
] as const;

export function TestStart() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function start(): void {
    dispatch(beginTest());
    router.replace("/session/test");
  }

  return (
    <ScrollScreen
      title={t("parts.test")}
      action={{ icon: "play", label: t("setup.start"), onTap: start }}
    >
      <Halves
        first={
          <>
            <ActiveClient />
            <Card>
              <Notice>{t("test.about")}</Notice>
            </Card>
          </>
        }
        second={
          <Group heading={t("test.forExaminer")}>
            {STEPS.map(({ key, icon }) => (
              <PlainRow key={key}>
                <RowLabel
                  icon={icon}
                  label={t(`test.steps.${key}.title`)}
                  detail={t(`test.steps.${key}.body`)}
                />
              </PlainRow>
            ))}
          </Group>
        }
      />
    </ScrollScreen>
  );
}

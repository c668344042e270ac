import { useTexts } from "../../contexts/texts";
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

export function TestStart({ onStart }: { onStart: () => void }) {
  const t = useTexts();
  return (
    <ScrollScreen
      title={t("parts.test")}
      action={{ icon: "play", label: t("setup.start"), onTap: onStart }}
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

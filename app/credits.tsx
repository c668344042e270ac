import modelCredits from "../assets/content/modelCredits.json";
import photoCredits from "../assets/content/photoCredits.json";
import { PlainRow, RowLabel } from "../components/form";
import { Group } from "../components/layout";
import { ListScreen } from "../components/list";
import { CREDITS } from "../constants/credits";
import { useTexts } from "../contexts/texts";
import { useAppSelector } from "../hooks/useStore";

const SHARED_CREDITS = [
  ...CREDITS,
  ...photoCredits.map((credit) => ({ ...credit, kind: "photograph" as const })),
  ...modelCredits.map((credit) => ({ ...credit, kind: "model" as const })),
];

export default function Credits() {
  const t = useTexts();
  const { language, speakers } = useAppSelector((state) => state.pack);
  const voices = speakers.map((speaker) => ({
    ...speaker,
    kind: "voice" as const,
    title: t(`languages.${language}`),
  }));
  return (
    <ListScreen
      title={t("credits.title")}
      items={[...voices, ...SHARED_CREDITS].map((credit, index) => ({
        ...credit,
        id: String(index),
      }))}
      itemHeight={64}
      renderItem={({ kind, title, author, license }) => (
        <Group>
          <PlainRow>
            <RowLabel label={t(`credits.${kind}`, { title })} detail={`${author} · ${license}`} />
          </PlainRow>
        </Group>
      )}
    />
  );
}

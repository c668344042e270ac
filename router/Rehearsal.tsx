import { noop } from "es-toolkit/function/noop";
import { Modal } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Layer } from "../components/layout";
import { ScrollScreen } from "../components/screen";
import { TherapyFrame, TopBar } from "../components/session";
import { Tile } from "../components/tile";
import { useTexts } from "../contexts/texts";
import { Themed } from "../contexts/theme";
import type { Part } from "../therapy/vocabulary";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The frames that answer a tap, empty and out of sight. Their first drawing makes their styles. */
export function Rehearsal({ part }: { part: Part }) {
  const t = useTexts();
  return (
    <Layer isShown={false}>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <Themed hue={part}>
          <ScrollScreen
            title={t(`parts.${part}`)}
            subtitle={t("clients.none")}
            status={t("setup.matches", { count: 1 })}
            action={{ icon: "play", label: t("setup.start"), onTap: noop }}
          >
            <Tile icon="verb" label={t("wordTypes.verb")} state="waiting" onTap={noop} />
          </ScrollScreen>
          <TherapyFrame
            topBar={<TopBar session={{ part, position: 0, trials: { length: 1 } }} onEnd={noop} />}
            stage={null}
            caption={null}
            actions={null}
          />
          <Modal visible={false} />
        </Themed>
      </SafeAreaInsetsContext>
    </Layer>
  );
}

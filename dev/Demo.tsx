import { xor } from "es-toolkit/array/xor";
import { useState } from "react";
import { Button, StyleSheet, Switch, Text, View } from "react-native";

import { type Launch, launchOn } from "../components/startup/launch";
import { COLORS } from "../constants/colors";
import type { Devices } from "../device/devices";
import { Sayable } from "../Sayable";
import { storeSampleCaseload } from "./sampleCaseload";
import { STAND_INS } from "./standIns";

const SAMPLE_CASELOAD = "Sample caseload";

/** Asks which stand-ins to hand in, and then opens the app on them. */
export function Demo({ real }: { real: Devices }) {
  const [chosen, setChosen] = useState([SAMPLE_CASELOAD]);
  const [launch, setLaunch] = useState<Launch>();

  async function open(): Promise<void> {
    if (chosen.includes(SAMPLE_CASELOAD)) {
      await storeSampleCaseload(real, await real.languages.load(real.languages.preferred()), {
        clients: 3,
        reportsEach: 28,
      });
    }
    const devices = chosen.reduce((changed, name) => STAND_INS[name]?.(changed) ?? changed, real);
    setLaunch(launchOn(devices));
  }

  if (launch) {
    return <Sayable launch={launch} />;
  }
  return (
    <View style={styles.page}>
      {[SAMPLE_CASELOAD, ...Object.keys(STAND_INS)].map((name) => (
        <View key={name} style={styles.row}>
          <Switch
            aria-label={name}
            value={chosen.includes(name)}
            onValueChange={() => setChosen(xor(chosen, [name]))}
          />
          <Text>{name}</Text>
        </View>
      ))}
      <Button title="Open Sayable" onPress={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: "center",
    gap: 24,
    padding: 32,
    backgroundColor: COLORS.light.page,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
});

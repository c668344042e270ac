import { Redirect, useLocalSearchParams } from "expo-router";

import { TestStart } from "../../components/naming-test";
import { SessionSetup } from "../../components/setup";
import { Themed } from "../../contexts/theme";
import { PARTS } from "../../therapy/vocabulary";

export default function SetupRoute() {
  const params = useLocalSearchParams();
  const part = PARTS.find((name) => name === params.part);
  if (!part) {
    return <Redirect href="/" />;
  }
  return (
    <Themed hue={part}>{part === "test" ? <TestStart /> : <SessionSetup part={part} />}</Themed>
  );
}

import { Redirect, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Describe } from "../../components/describe";
import { Flashcards } from "../../components/flashcards";
import { NamingTest } from "../../components/naming-test";
import { Practice } from "../../components/practice";
import { Themed } from "../../contexts/theme";
import { reportHref } from "../../hooks/navigation";
import { useAppSelector } from "../../hooks/useStore";
import { selectActiveSession } from "../../store/selectors";

const SCREENS = {
  practice: Practice,
  describe: Describe,
  test: NamingTest,
  flashcards: Flashcards,
};

/** Shows the active session, and gives way to its summary when it ends. */
export default function SessionRoute() {
  const { part } = useLocalSearchParams();
  const session = useAppSelector(selectActiveSession);
  const [opened] = useState(session?.part === part ? session : undefined);
  if (!opened) {
    return <Redirect href="/" />;
  }
  if (session?.id !== opened.id) {
    return <Redirect href={reportHref("summary", opened.id, opened.clientId)} />;
  }
  const PartScreen = SCREENS[session.part];
  return (
    <Themed hue={session.part}>
      <PartScreen session={session} />
    </Themed>
  );
}

import { Redirect, router, useIsFocused, useLocalSearchParams, useNavigation } from "expo-router";
import { useDeferredValue, useEffect, useState } from "react";

import { Describe } from "../../components/describe";
import { Flashcards } from "../../components/flashcards";
import { Layer } from "../../components/layout";
import { NamingTest, TestStart } from "../../components/naming-test";
import { Practice } from "../../components/practice";
import { SessionSetup } from "../../components/setup";
import { Themed } from "../../contexts/theme";
import { reportHref } from "../../hooks/navigation";
import { usePlannedSession } from "../../hooks/usePlannedSession";
import { useAppSelector } from "../../hooks/useStore";
import { selectActiveSession } from "../../store/selectors";
import { type Part, PARTS } from "../../therapy/vocabulary";

/** `/setup/…` and `/session/…` are one route, so that a session can be drawn behind its setup. */
export default function PartRoute() {
  const params = useLocalSearchParams();
  const part = PARTS.find((name) => name === params.part);
  if (!part || (params.stage !== "setup" && params.stage !== "session")) {
    return <Redirect href="/" />;
  }
  return (
    <Themed hue={part}>
      <Stages key={part} part={part} opensOnSetup={params.stage === "setup"} />
    </Themed>
  );
}

/** The setup, then the session, which gives way to its summary when it ends. */
function Stages({ part, opensOnSetup }: { part: Part; opensOnSetup: boolean }) {
  const { setParams } = useNavigation<{ setParams: (params: { stage: string }) => void }>();
  const active = useAppSelector(selectActiveSession);
  const [opened, open] = useState(!opensOnSetup && active?.part === part ? active : undefined);
  const { planned, start } = usePlannedSession(part, !opened, open);
  // Start only uncovers the session. The setup and its address go once that is painted.
  const hasSetup = useDeferredValue(!opened);
  useEffect(() => {
    if (opensOnSetup && !hasSetup) {
      setParams({ stage: "session" });
    }
  }, [opensOnSetup, hasSetup, setParams]);

  // A Redirect would paint an empty screen first.
  const hasEnded = opened && opened.id !== active?.id;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (hasEnded && isFocused) {
      router.replace(reportHref("summary", opened.id, opened.clientId));
    }
  }, [hasEnded, isFocused, opened]);

  if (!opened && !opensOnSetup) {
    return <Redirect href="/" />;
  }
  if (hasEnded) {
    return null;
  }
  const session = opened ? active : planned;
  return (
    <>
      {hasSetup && (
        <Layer isShown={!opened}>
          {part === "test" ? (
            <TestStart onStart={start} />
          ) : (
            <SessionSetup part={part} onStart={start} />
          )}
        </Layer>
      )}
      <Layer isShown={Boolean(opened)}>
        {session?.part === "practice" && <Practice session={session} />}
        {session?.part === "describe" && <Describe session={session} />}
        {session?.part === "test" && <NamingTest session={session} />}
        {session?.part === "flashcards" && <Flashcards session={session} />}
      </Layer>
    </>
  );
}

import type { ReactNode } from "react";

import { useTexts } from "../../contexts/texts";
import { useClientName } from "../../hooks/useClient";
import { cueCounts, sessionDocument } from "../../therapy/documents/sessionDocument";
import type { History } from "../../therapy/history";
import { reportOf, SUPPORT_LEVELS } from "../../therapy/report";
import type { Session } from "../../therapy/session";
import { LabelledBar } from "../charts";
import { Card, Halves, Section } from "../layout";
import { type ScreenProps, ScrollScreen } from "../screen";
import { SendButtons } from "../send";
import { CUE_ICONS } from "../text";
import { Items } from "./Items";
import { WithHistory } from "./loading";
import { MissedWords } from "./MissedWords";
import { ScoreCard } from "./ScoreCard";

interface Props extends Pick<ScreenProps, "action" | "status" | "onBack"> {
  session: Session;
  /** What else can be done with the report. */
  children?: ReactNode;
}

/** The Session Summary and the Test Report, whether just made or opened from Reports. */
export function ReportScreen({ session, children, ...screen }: Props) {
  const t = useTexts();
  const name = useClientName(session.clientId);
  const title = t(session.part === "test" ? "report.testScreen" : "report.screen");
  return (
    <WithHistory title={title} clientId={session.clientId}>
      {(history) => (
        <ScrollScreen title={title} subtitle={name} {...screen}>
          <Findings session={session} history={history} name={name}>
            {children}
          </Findings>
        </ScrollScreen>
      )}
    </WithHistory>
  );
}

interface FindingsProps extends Pick<Props, "session" | "children"> {
  history: History;
  name: string;
}

function Findings({ session, history, name, children }: FindingsProps) {
  const t = useTexts();
  const { heading, counts } = cueCounts(t, reportOf(session));
  return (
    <Halves
      first={
        <>
          <ScoreCard session={session} history={history} />
          <SendButtons write={() => sessionDocument(t, session, history, name)} />
          {session.part === "practice" && <MissedWords session={session} />}
          {children}
          {session.part === "practice" && (
            <Section heading={heading}>
              <Card>
                {SUPPORT_LEVELS.map((level) => (
                  <LabelledBar
                    key={level}
                    icon={CUE_ICONS[level]}
                    label={t(`cues.${level}`)}
                    figure={String(counts[level])}
                    share={counts[level] / session.trials.length}
                  />
                ))}
              </Card>
            </Section>
          )}
        </>
      }
      second={<Items session={session} history={history} />}
    />
  );
}

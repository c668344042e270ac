import { ReportScreen, WithReport } from "../../components/report";
import { EmptyState, Screen } from "../../components/screen";
import { useTexts } from "../../contexts/texts";
import { goHome } from "../../hooks/navigation";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { retryWrites } from "../../store/reportActions";
import { isWorthKeeping, type Session } from "../../therapy/session";

export default function SummaryRoute() {
  return <WithReport>{(session) => <Summary session={session} />}</WithReport>;
}

function Summary({ session }: { session: Session }) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const isFiled = useAppSelector((state) => !(session.id in state.sessions));

  // The report is stored on the way here, so Save only has to make sure.
  async function save(): Promise<void> {
    if (isFiled || (await dispatch(retryWrites()))) {
      goHome();
    }
  }

  if (!isWorthKeeping(session)) {
    return (
      <Screen
        title={t("report.screen")}
        onBack={goHome}
        action={{ icon: "home", label: t("common.home"), onTap: goHome }}
      >
        <EmptyState icon="reports" title={t("report.nothing")} body={t("report.nothingBody")} />
      </Screen>
    );
  }
  return (
    <ReportScreen
      session={session}
      onBack={goHome}
      status={t(isFiled ? "report.kept" : "report.notKept")}
      action={{ icon: "check", label: t("common.save"), onTap: save }}
    />
  );
}

export { WithHistory, WithReport } from "./loading";
export { ReportRow } from "./ReportRow";
export { ReportScreen } from "./ReportScreen";

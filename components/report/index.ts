export * from "./loading";
export * from "./ReportRow";
export * from "./ReportScreen";

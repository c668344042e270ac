export * from "./boxes";
export * from "./Grid";
export * from "./Group";
export * from "./HandedRow";
export * from "./Measured";

export * from "./AccuracyChart";
export * from "./Bar";
export * from "./Ring";

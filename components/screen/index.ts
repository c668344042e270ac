export * from "./EmptyState";
export * from "./ListScreen";
export * from "./Page";
export * from "./Screen";
export * from "./ScrollScreen";

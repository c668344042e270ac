export * from "./DeleteDialog";
export * from "./Dialog";
export * from "./TextDialog";

export * from "./PartTile";
export * from "./Shortcuts";

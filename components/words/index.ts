export * from "./ListTile";
export * from "./useWordSearch";
export * from "./WordPreview";
export * from "./WordRow";
export * from "./SwitchAll";

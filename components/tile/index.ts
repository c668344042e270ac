export * from "./Tile";

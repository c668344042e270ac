export { PartTile } from "./PartTile";
export { Shortcuts } from "./Shortcuts";

export { PartTile } from "./PartTile";
export { Shortcuts } from "./Shortcuts";
export { useHeadStart } from "./useHeadStart";

export { ListTile } from "./ListTile";
export { useWordSearch } from "./useWordSearch";
export { WordPreview } from "./WordPreview";
export { WordRow } from "./WordRow";
export { SwitchAll } from "./SwitchAll";

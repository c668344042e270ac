export { CornerMark } from "./CornerMark";
export { promptState, Tile, type TileState } from "./Tile";

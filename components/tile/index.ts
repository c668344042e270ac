export { promptState, Tile, type TileState } from "./Tile";

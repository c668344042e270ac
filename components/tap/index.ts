export { steady } from "./steady";
export { Tap, type TapProps } from "./Tap";

export { AccuracyChart } from "./AccuracyChart";
export { Bar, LabelledBar } from "./Bar";
export { Ring } from "./Ring";

export { CueSequence } from "./CueSequence";

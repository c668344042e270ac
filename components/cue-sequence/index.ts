export * from "./CueSequence";

export * from "./Tap";

export * from "./SessionSetup";

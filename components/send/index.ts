export * from "./SendButtons";

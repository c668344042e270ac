export * from "./Picture";

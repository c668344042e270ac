export * from "./Practice";

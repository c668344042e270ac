export * from "./WordEditor";

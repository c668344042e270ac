export * from "./Overview";
export * from "./WordProgress";

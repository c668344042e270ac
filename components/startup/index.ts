export * from "./Startup";
export * from "./Trouble";

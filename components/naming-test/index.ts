export * from "./NamingTest";
export * from "./TestStart";

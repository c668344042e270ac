export { NamingTest } from "./NamingTest";
export { TestStart } from "./TestStart";

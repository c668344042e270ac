export { Startup } from "./Startup";
export { Trouble } from "./Trouble";

export { Opening } from "./Opening";
export { Startup } from "./Startup";
export { Trouble } from "./Trouble";

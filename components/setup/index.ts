export { SessionSetup } from "./SessionSetup";

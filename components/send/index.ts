export { SendButtons } from "./SendButtons";

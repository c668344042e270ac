export { WordEditor } from "./WordEditor";

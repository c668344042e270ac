export { Overview } from "./Overview";
export { WordProgress } from "./WordProgress";

export type { Looks } from "./cast";
export { EXPRESSIONS } from "./expressions";
export { type Person, person } from "./person";
export { frontOf, scene, type Shot } from "./scene";
export { type Spot, spot } from "./skeleton";
export { patterned } from "./textures";

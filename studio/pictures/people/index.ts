export { EXPRESSIONS } from "./expressions";
export { type Person, person } from "./person";
export { frontOf, pointedOut, scene, type Shot } from "./scene";
export { frame, type Spot, spot } from "./skeleton";
export { patterned, plain } from "./textures";

export * from "./outlines";
export * from "./part";
export * from "./pointer";
export * from "./points";
export * from "./shapes";
export * from "./solids";
export * from "./surfaces";
export * from "./variation";

export * from "./Choices";
export * from "./Field";
export * from "./options";
export * from "./Picker";
export * from "./rows";

export { FittedText } from "./FittedText";
export { Icon } from "./Icon";
export * from "./icons";
export { Text } from "./Text";

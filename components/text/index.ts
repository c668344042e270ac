export { FittedText } from "./FittedText";
export { Icon } from "./Icon";
export { CATEGORY_ICONS, CUE_ICONS, PROMPT_ICONS, SENTENCE_ICONS } from "./icons";
export { Text } from "./Text";

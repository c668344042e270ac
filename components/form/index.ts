export { Choice, Choices } from "./Choices";
export { Field, Notice, Problem, SearchField } from "./Field";
export {
  categoryFilterOptions,
  categoryOptions,
  languageOptions,
  problemText,
  wordTypeOptions,
} from "./options";
export { Picker } from "./Picker";
export { CheckRow, Fold, LinkRow, PlainRow, RowLabel, Stepper, TapRow } from "./rows";

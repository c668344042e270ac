export { AnswerRow } from "./Answer";
export { Describe } from "./Describe";

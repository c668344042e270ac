export { AnswerRow } from "./Answer";
export * from "./Describe";

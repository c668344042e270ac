export { answerText } from "./Answer";
export * from "./Describe";

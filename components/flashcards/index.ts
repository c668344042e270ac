export * from "./Flashcards";

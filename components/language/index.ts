export * from "./LanguageChoice";

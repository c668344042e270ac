import { count } from "./count";

/** Letters that are silent or glide into the next vowel: queijo, água, and after an accent rádio. */
const GLIDE = /(?<=[qg])[uü](?=[aeioáâãéêíóô])|(?<=[áâéêíóôú].+)[iu](?=[aeo]s?$)/g;

/** An i or u joins the vowel before it (peixe), unless nh or a closing sound follows (rainha, sair). */
const NUCLEUS =
  /^ao(?=s?$)|ã[eo]|õe|[aeiouáàâãéêíóôõúy](?:[iu](?![lmnrz](?![aeiouráâãéêíóôõú])))?/g;

export const pt = (word: string): number => count(word.replace(GLIDE, ""), NUCLEUS);

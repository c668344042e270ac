import type { WordForm } from "../../therapy/wordForm";

/** What each section of the Word Editor is given. */
export interface Editing {
  form: WordForm;
  onChange: (change: Partial<WordForm>) => void;
  /** The error of a field, such as "cues.phrase", once Save has been tried. */
  problemOf: (path: string, limit?: number) => string | undefined;
}

import { nanoid } from "@reduxjs/toolkit";

/** Ids become file names, so they keep to one case. */
export const newId = (): string => nanoid().toLowerCase();

/** Guards ids that arrive in a link, before they are used in a path. */
export const isId = (text: string): boolean => /^[\w-]+$/.test(text);

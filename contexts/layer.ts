import { createContext } from "react";

/** Answers whether a control can be seen. It is a function so that a change draws nothing again. */
export const IsShownContext = createContext((): boolean => true);

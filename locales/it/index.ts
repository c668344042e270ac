import type { en } from "../en";
import { about } from "./about";
import { general } from "./general";
import { reports } from "./reports";
import { sessions } from "./sessions";
import { terms } from "./terms";
import { words } from "./words";

export const it: typeof en = { ...terms, ...general, ...sessions, ...reports, ...words, ...about };

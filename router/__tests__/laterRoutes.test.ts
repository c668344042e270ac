import { readdirSync } from "node:fs";
import path from "node:path";

import { xor } from "es-toolkit";

import { LATER_ROUTES } from "../laterRoutes";

test("every route is listed, but for those that load with Home", () => {
  const files = readdirSync("app", { recursive: true })
    .filter((file) => file.endsWith(".tsx"))
    .map((file) => `./${file.replaceAll(path.sep, "/")}`);
  expect(xor(files, LATER_ROUTES).toSorted()).toEqual([
    "./+not-found.tsx",
    "./_layout.tsx",
    "./index.tsx",
  ]);
});

/** Lays the finished pictures out on contact sheets. */
import { existsSync } from "node:fs";
import { join } from "node:path";

import { writeContactSheets } from "./contactSheet";
import { PICTURES } from "./paths";
import { findSubjects } from "./subjects";

const requests = process.argv.slice(2);
const cells = (await findSubjects(requests))
  .map(({ id }) => ({ label: id, picture: join(PICTURES, `${id}.webp`) }))
  .filter(({ picture }) => existsSync(picture));
await writeContactSheets(`final-${requests[0]?.split(":")[0] ?? "all"}`, cells);

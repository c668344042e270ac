import pMap from "p-map";

import { openBooth } from "./booth";
import { catalog } from "./catalog";
import { showProgress, startCommand } from "./command";
import { writeWhole } from "./paths";
import { clipFile, hasClip } from "./store";

const { bank, jobs, roles } = startCommand();
const { clips } = catalog(bank);
const missing = clips.filter(({ key, role }) => roles.includes(role) && !hasClip(key));
console.log(`${clips.length} clips, ${missing.length} to make`);

const booth = openBooth(bank, jobs);
const advance = showProgress("Speaking", missing.length);
await pMap(
  missing,
  async (clip) => {
    try {
      writeWhole(clipFile(clip.key), await booth.make(clip));
    } catch (error) {
      console.error(`Could not make "${clip.line.text}": ${String(error)}`);
      process.exitCode = 1;
    }
    advance();
  },
  { concurrency: 2 * jobs }
);
await booth.close();

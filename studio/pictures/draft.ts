/** Renders quick, small drafts onto contact sheets. */
import { openCamera } from "./camera";
import { CELL, type Cell, writeContactSheets } from "./contactSheet";
import { exportModel } from "./exportModel";
import { findSubjects, forEachSubject } from "./subjects";

const requests = process.argv.slice(2);
const subjects = await findSubjects(requests);
const camera = openCamera({ pixels: CELL, samples: 3 });
const cells: Cell[] = [];

await forEachSubject(subjects, async (subject) => {
  if ("model" in subject) {
    const model = subject.model();
    cells.push({
      label: subject.id,
      picture: await camera.shoot(await exportModel(model), model.view),
    });
  }
});
await camera.close();
await writeContactSheets(`draft-${requests[0]?.split(":")[0] ?? "all"}`, cells);

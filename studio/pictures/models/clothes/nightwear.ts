import { group, type Part } from "../../kit";
import {
  CUFFS,
  lapels,
  lining,
  NECKBAND,
  SLEEVES,
  TOP_FOLDS,
  torso,
  trousers,
} from "../../props/patterns";
import { type Cloth, sew } from "../../props/tailoring";

export function robe(): Part {
  const cloth: Cloth = {
    color: "#eab4c4",
    slant: 30,
    repeat: [0.9, 0.9, '<circle cx=".4" cy=".4" r=".3" fill="#fff" opacity=".4"/>'],
  };
  const trim = { ...cloth, color: "#f7dbe3" };
  return sew({
    cloth,
    folds: `${TOP_FOLDS} 10,48,19,-14 -8,48,-16,-14 0,40,-2,-12 10,54,16,72 -10,54,-15,72`,
    panels: [
      { ...torso(-10, 6), seams: "M3,52 L11,-11" },
      SLEEVES,
      { outline: "M28,34 L42,35.5 L42.5,26 L28.5,25Z", plump: 5, pair: true, cloth: trim },
      lining(cloth, 70),
      { ...NECKBAND, cloth: trim },
      {
        outline: "M7,102 Q18,96 15,84 Q10,70 0,62 L-3,68 Q7,84 7,102Z",
        plump: 4,
        layer: 2.2,
        cloth: trim,
      },
      {
        outline: "M-7,102 Q-18,96 -15,84 Q-10,68 5,53 L9,55 Q-6,76 -7,102Z",
        plump: 4,
        layer: 3.2,
        cloth: trim,
      },
      { outline: "M12,34 H23 V23 Q17,20 12,23Z", layer: 1, pair: true, seams: "M12,31 H23" },
      { outline: "M-23,55 Q0,53 23,55 V50 Q0,48 -23,50Z", plump: 3, layer: 2.6, cloth: trim },
      { outline: "M-2,52 Q-9,40 -9,20 L-4.5,19 Q-4,40 2,51Z", layer: 3.4, cloth: trim },
      { outline: "M2,52 Q9,42 9,27 L4.5,26 Q4,40 -2,51Z", layer: 3.8, cloth: trim },
      { outline: "M-4,52 C-4,57 4,57 4,52 C4,46 -4,46 -4,52Z", plump: 5, layer: 6.5, cloth: trim },
    ],
  });
}

export function pajamas(): Part {
  const cloth: Cloth = {
    color: "#4a72b4",
    slant: 20,
    repeat: [
      11,
      11,
      '<path d="M4,1a2.2,2.2 0 1 0 1,3.6a2,2 0 0 1 -1,-3.6" fill="#fbe58a"/><path d="M8.5,7l.9,2.8l-2.4,-1.7h3l-2.4,1.7Z" fill="#fff"/>',
    ],
  };
  const trim = { color: "#c9d9f2" };
  const top = sew({
    cloth,
    folds: TOP_FOLDS,
    panels: [
      torso(28),
      SLEEVES,
      { ...CUFFS, cloth: trim },
      lining(trim, 78),
      { ...NECKBAND, cloth: trim },
      { ...lapels(74), cloth: trim },
      { outline: "M-1.7,76 H1.7 V28.5 H-1.7Z", layer: 0.6, cloth: trim },
    ],
    buttons: { at: "0,69,.7 0,58,.7 0,47,.7 0,36,.7", color: "#fff", radius: 1.3 },
  });
  const bottoms = sew({
    cloth,
    folds: "8,66,16,20 -14,70,-12,14",
    panels: [
      trousers(2),
      { outline: "M8,5 L23,7 L23.4,2 L8.4,0Z", layer: 0.3, pair: true, cloth: trim },
    ],
  });
  return group(top, bottoms.at(0, -48, -8)).seen(top.view);
}

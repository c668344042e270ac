import { group, type Part, part, readPoints, slab, svg } from "../../kit";
import { roundedPath } from "../../props/manufactured";

const PIP_PLACES: Record<string, string> = {
  4: "-1,-1 1,-1 -1,1 1,1",
  6: "-1,-1 1,-1 -1,0 1,0 -1,1 1,1",
  7: "-1,-1 1,-1 0,-.5 -1,0 1,0 -1,1 1,1",
  8: "-1,-1 1,-1 0,-.5 -1,0 1,0 0,.5 -1,1 1,1",
  A: "0,0",
};

function card([rank, suit]: string): Part {
  const corner = `<text x="24" y="44" font-size="40" font-weight="bold" font-family="C059">${rank}</text><text x="24" y="76" font-size="34">${suit}</text>`;
  const size = rank === "A" ? 130 : 56;
  const pips = readPoints(PIP_PLACES[rank]).map(
    ({ x, y }) =>
      `<text x="${100 + x * 33}" y="${140 + y * 82 + size * 0.35}" font-size="${size}">${suit}</text>`
  );
  const face = `<rect width="200" height="280" rx="14" fill="#fbfaf5" stroke="#888" stroke-width="2"/><g font-family="DejaVu Sans" fill="${"♥♦".includes(suit) ? "#c8121b" : "#111"}">${corner}<g transform="rotate(180 100 140)">${corner}</g>${pips.join("")}</g>`;
  return part(slab(roundedPath(0, 0, 2, 2.8, 0.17), 0.012), { print: svg(200, 280, face) });
}

export const cards = (): Part =>
  group(
    ["4♦", "6♣", "7♥", "8♠", "A♥"].map((name, index) =>
      card(name)
        .at(0.3, 1.5, index * 0.035)
        .turn(0, 0, 40 - index * 16)
    )
  )
    .turn(-65)
    .seen({ around: 0, above: 48 });

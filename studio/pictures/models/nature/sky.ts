import { ball, cells, ease, mix, noise, type Part, part, type Point, random } from "../../kit";
import { drawn, onCircle } from "../../props/assembly";
import { glow, skyscape } from "../../props/scenery";

export function sun(): Part {
  const rays = drawn(
    36,
    (index) =>
      `<path d="M47.6 50L50 ${index % 2 ? random(16, 24) : random(4, 10)}L52.4 50" transform="rotate(${index * 10} 50 50)"/>`
  );
  return skyscape(
    ["#2c78cf", "#79b8ec"],
    `${glow(50, 50, 52, "#fff3c0")}<g fill="#ffe680" filter="url(#haze)">${rays}</g>${glow(50, 50, 36, "#ffd83a")}
    <circle cx="50" cy="50" r="16" fill="#ffe651" filter="url(#haze)"/>${glow(50, 50, 27, "#fffef0")}`
  );
}

export function moon(): Part {
  const craters = (at: Point): number =>
    [3.2, 7, 14].reduce((sum, frequency) => {
      const { centre } = cells(at, frequency);
      return sum + (ease(centre, 0.5, 0.36) * 0.4 - ease(centre, 0.36, 0.22)) / frequency;
    }, 0);
  const daylight = ({ x, y, z }: Point): number => -x * 0.9 + y * -0.25 - z * 0.38;
  const globe = ball(1, 1, 1, 380);
  return part(globe, {
    color: (at) =>
      mix(
        "#0b1226",
        mix("#a5a49e", "#fffcf0", 0.7 + noise(at, 1.8) * 1.4 + craters(at) * 2),
        ease(daylight(at) + craters(at) * 0.08, 0, 0.22)
      ),
    roughness: 1,
    specularIntensity: 0,
  }).seen({ around: 0, above: 0, sky: ["#00071f", "#000820"] });
}

export function star(): Part {
  const far = drawn(
    130,
    () =>
      `<circle cx="${random(0, 100)}" cy="${random(0, 100)}" r="${random(0.06, 0.2)}" fill="#fff" opacity="${random(0.2, 0.8)}"/>`
  );
  const corners = drawn(10, (index) => {
    const { x, y } = onCircle(index % 2 ? 12.5 : 32, index / 10 - 0.25);
    return `${50 + x},${52 + y} `;
  });
  return skyscape(
    ["#0b1230", "#1d2f5e"],
    `${far}${glow(50, 52, 52, "#8fa2d8")}<g fill="#ffe9a0"><polygon points="${corners}" stroke="#ffd75a" stroke-width="1.2" filter="url(#haze)"/><polygon points="${corners}"/></g>${glow(50, 52, 20, "#fffbe0")}`
  );
}

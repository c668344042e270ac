import { ball, cells, ease, mix, noise, type Part, part, type Point, random } from "../../kit";
import { drawn } from "../../props/assembly";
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

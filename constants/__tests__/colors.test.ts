import { COLORS, HUES } from "../colors";

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (one, other) =>
  Math.max(luminance(one) / luminance(other), luminance(other) / luminance(one));

describe.each(Object.keys(COLORS))("%s", (scheme) => {
  it.each(Object.keys(HUES))("text reaches 7:1, and outlines 3:1, in %s", (hue) => {
    const colors = { ...COLORS[scheme], ...HUES[hue][scheme], gradient: HUES[hue].gradient[0] };
    const pairs = [
      ...["text", "soft", "accent", "correct", "notYet", "danger"].flatMap((ink) => [
        [ink, "page"],
        [ink, "card"],
      ]),
      ["text", "tile"],
      ["soft", "tile"],
      ["text", "wash"],
      ["accent", "wash"],
      ["correct", "correctWash"],
      ["notYet", "notYetWash"],
      ["onGradient", "gradient"],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 7)).toEqual([]);
    expect(
      ["page", "card"].filter((ground) => contrast(colors.outline, colors[ground]) < 3)
    ).toEqual([]);
  });
});

import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";

export const FONTS = {
  SayableTitle: SourceSerif4_600SemiBold,
  SayableText: AtkinsonHyperlegibleNext_400Regular,
  SayableStrong: AtkinsonHyperlegibleNext_600SemiBold,
  SayableIcons: require("../assets/icons.ttf"),
};

/** `mostScale` is how far the system's text size may enlarge it. */
const face = (family: keyof typeof FONTS, size: number, lineHeight: number, mostScale: number) => ({
  family,
  size,
  lineHeight,
  mostScale,
});

/** Text in a space of fixed size grows no more than this, and on a small phone not at all. */
export const BOXED_SCALE = 1.2;

export const TYPE = {
  brand: face("SayableTitle", 34, 42, 1),
  title: face("SayableTitle", 26, 32, 1.2),
  smallTitle: face("SayableTitle", 23, 28, 1.1),
  figure: face("SayableStrong", 34, 40, 1.1),
  headline: face("SayableStrong", 22, 27, 1.5),
  strong: face("SayableStrong", 18, 23, 1.8),
  body: face("SayableText", 18, 25, 2),
  detail: face("SayableText", 16, 21, 2),
  label: face("SayableStrong", 14, 16, 1.15),
  largeLabel: face("SayableStrong", 18, 21, 1.2),
};
export type TypeVariant = keyof typeof TYPE;

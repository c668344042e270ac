import { range } from "es-toolkit/math/range";
import { useTheme } from "styled-components/native";

import type { Tone } from "../../constants/theme";
import type { Size } from "../../therapy/crop";
import { Measured } from "../layout/Measured";
import { Text } from "./Text";

const SMALLEST = 14;
const LINE_HEIGHT = 1.2;

/** A generous guess at a text's width in ems. Capitals and most other scripts run wider. */
const widthOf = (text: string): number =>
  text.length * 0.52 + text.replace(/[a-ln-vx-z\s.,'’]/g, "").length * 0.36;

function fits(text: string, size: number, { width, height }: Size): boolean {
  const room = width / size;
  let [lines, used] = [1, 0];
  for (const word of text.split(" ").map(widthOf)) {
    if (used > 0 && used + word > room) {
      [lines, used] = [lines + 1, 0];
    }
    used += word + 0.25;
    if (word > room) {
      return false;
    }
  }
  return lines * size * LINE_HEIGHT <= height;
}

interface Props {
  children: string;
  size: number;
  tone?: Tone;
}

/** Text for screens that never scroll: as large as asked, or as large as its space allows. */
export function FittedText({ children, size, tone }: Props) {
  const { textScale } = useTheme().layout;
  const sizes = range(Math.round(size * textScale), SMALLEST, -1);
  return (
    <Measured>
      {(space) => {
        const fontSize = sizes.find((candidate) => fits(children, candidate, space)) ?? SMALLEST;
        return (
          <Text
            variant="headline"
            tone={tone}
            centered

            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
          >
            {children}
          </Text>
        );
      }}
    </Measured>
  );
}

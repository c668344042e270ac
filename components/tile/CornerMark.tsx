import styled from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import type { Tone } from "../../constants/theme";
import { Icon } from "../text";

/** Shows a control's state on its corner, clear of its label. */
export function CornerMark({ icon, tone = "accent" }: { icon: IconName; tone?: Tone }) {
  return (
    <Disc $tone={tone}>
      <Icon name={icon} tone="card" size={16} />
    </Disc>
  );
}

const Disc = styled.View<{ $tone: Tone }>`
  position: absolute;
  top: -5px;
  right: -5px;
  padding: 1px;
  border: 2px solid ${({ theme }) => theme.colors.card};
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

import { chunk } from "es-toolkit/array/chunk";
import { range } from "es-toolkit/math/range";
import { Children, type ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { Column, Fill, Row } from "./boxes";

interface Props {
  columns: number;
  gap?: number;
  children: ReactNode;
}

/** Cells of one width, and of one height within a row. */
export function Grid({ columns, gap = 8, children }: Props) {
  return (
    <Column $gap={gap}>
      {chunk(Children.toArray(children), columns).map((cells, row) => (
        <EvenRow key={row} $gap={gap}>
          {range(columns).map((column) => (
            <Fill key={column}>{cells[column]}</Fill>
          ))}
        </EvenRow>
      ))}
    </Column>
  );
}

/** Two stacks of cards: side by side where there is room, and otherwise one above the other. */
export function Halves({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { layout } = useTheme();
  return (
    <Grid columns={layout.isRoomy ? 2 : 1} gap={20}>
      <Column $gap={20}>{first}</Column>
      <Column $gap={20}>{second}</Column>
    </Grid>
  );
}

const EvenRow = styled(Row)`
  align-items: stretch;
`;

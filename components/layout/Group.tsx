import { Children, Fragment, isValidElement, type ReactNode } from "react";
import styled from "styled-components/native";

import { RADIUS } from "../../constants/theme";
import { Text } from "../text/Text";
import { Column } from "./boxes";

interface Props {
  heading?: string;
  children: ReactNode;
}

export function Section({ heading, children }: Partial<Props>) {
  return (
    <Column>
      {heading ? (
        <Heading>
          <Text variant="strong" tone="soft" role="heading" aria-level={2}>
            {heading}
          </Text>
        </Heading>
      ) : null}
      {children}
    </Column>
  );
}

/** Rows on one card, with a hairline between each and the next. */
export function Group({ heading, children }: Props) {
  return (
    <Section heading={heading}>
      <Rows>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Hairline />}
              {row}
            </Fragment>
          ))}
      </Rows>
    </Section>
  );
}

const Heading = styled.View`
  padding: 0 4px;
`;

const Rows = styled.View`
  overflow: hidden;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Hairline = styled.View`
  height: 1px;
  margin: 0 12px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;

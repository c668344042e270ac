export { Card, Column, Fill, Inset, Row } from "./boxes";
export { Grid, Halves } from "./Grid";
export { Group, Section } from "./Group";
export { HandedFill, HandedRow } from "./HandedRow";
export { Layer } from "./Layer";
export { Centre, Measured } from "./Measured";

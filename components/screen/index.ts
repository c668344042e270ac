export { EmptyState } from "./EmptyState";
export { Page, Paper } from "./Page";
export { Screen, type ScreenProps, useMargin } from "./Screen";
export { ScrollScreen } from "./ScrollScreen";
export { type Paging, usePaging } from "./usePaging";

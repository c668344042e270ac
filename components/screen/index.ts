export { EmptyState } from "./EmptyState";
export { ListScreen } from "./ListScreen";
export { Page, Paper } from "./Page";
export { Screen, type ScreenProps } from "./Screen";
export { ScrollScreen } from "./ScrollScreen";

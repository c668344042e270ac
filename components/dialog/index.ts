export { DeleteDialog } from "./DeleteDialog";
export { Dialog, Sheet } from "./Dialog";
export { TextDialog } from "./TextDialog";

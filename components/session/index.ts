export { Caption, speakerIcon, SpokenCaption } from "./Caption";
export { MoveButton } from "./MoveButton";
export { PictureStack, PictureStage } from "./PictureStack";
export { TherapyFrame } from "./TherapyFrame";
export { TopBar } from "./TopBar";
export { PictureSheet, SpokenRow } from "./PictureSheet";

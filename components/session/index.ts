export * from "./Caption";
export * from "./MoveButton";
export * from "./PictureStack";
export * from "./TherapyFrame";
export * from "./TopBar";
export * from "./PictureSheet";

export * from "./ClientList";
export * from "./ClientRow";
export * from "./DeleteClientDialog";

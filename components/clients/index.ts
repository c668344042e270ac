export { ClientChooser, ClientList, type Listed, NameDialog } from "./ClientList";
export { ActiveClient, ClientRow } from "./ClientRow";
export { DeleteClientDialog } from "./DeleteClientDialog";

import { startCommand } from "../voice/command";
import { writePack } from "./writePack";

writePack(startCommand().bank);

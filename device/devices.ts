import type { Crop, Size } from "../therapy/crop";
import type { Letter } from "../therapy/documents/document";
import type { Language } from "../therapy/vocabulary";
import type { Content } from "./content";

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Paths are relative to the app's own folder, which iOS moves on every update. */
export interface Files {
  /** Undefined if there is no such file. Rejects if there is one that cannot be read. */
  read(path: string): Promise<string | undefined>;
  /** Leaves the whole of the new contents under `path`, or none of them. */
  write(path: string, contents: string | Uint8Array<ArrayBuffer>): Promise<void>;
  remove(path: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** The names of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** An address from which a stored photo can be shown. */
  uri(path: string): Promise<string | undefined>;
}

export interface Clip {
  key: string;
  /** The bundled audio pack that holds it. */
  pack: number;
  offset: number;
  length: number;
}

export interface Audio {
  /** Cuts a clip out of its pack, and gives an address that `play` takes. */
  load(clip: Clip): Promise<string>;
  play(uri: string, rate: number): void;
  stop(): void;
  /** Called when a clip has played out or has failed, and not when it was stopped. */
  onEnd(listener: (ending: "finished" | "failed") => void): void;
}

export type PhotoSource = "camera" | "gallery";

/** Upright, whichever way the camera was held. */
export interface Photo extends Size {
  uri: string;
}

export interface Photos {
  /** Rejects if what was picked is no picture. */
  pick(source: PhotoSource): Promise<Photo | "denied" | "cancelled">;
  /** A JPEG of the square, with none of the original's metadata. */
  crop(photo: Photo, crop: Crop): Promise<Uint8Array<ArrayBuffer>>;
  /** Drops the uncropped copy that `pick` made. */
  release(photo: Photo): void;
  /** The photo that was being taken when the system closed the app behind the camera. */
  recover?(): Promise<Photo | "cancelled">;
  openSettings?(): void;
}

/** No device can tell whether a mail was delivered, only that it was handed over. */
export type Handover = "handedOver" | "cancelled" | "unavailable";

export interface Mail {
  compose(letter: Letter): Promise<Handover>;
  share(letter: Letter): Promise<Handover>;
  /** For a browser with no share sheet. */
  byHand?: { copy(letter: Letter): Promise<void>; download(letter: Letter): void };
}

export interface Languages {
  /** The one to start in, until the user has chosen. */
  preferred(): Language;
  load(language: Language): Promise<Content>;
}

/** Everything outside the app that it touches. The entry point hands these in. */
export interface Devices {
  storage: KeyValueStorage;
  files: Files;
  audio: Audio;
  photos: Photos;
  mail: Mail;
  languages: Languages;
  /** Where the app can be open twice: takes the stored data over from any other window. */
  claim?(onLost: () => void): Promise<void>;
}

export const PHOTO_FOLDER = "photos";
export const photoPath = (name: string): string => `${PHOTO_FOLDER}/${name}`;

/** Holds the last report handed to another app, which may read it some time later. */
export const OUTBOX_FOLDER = "outbox";

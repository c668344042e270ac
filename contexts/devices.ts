import { type Context, createContext, use } from "react";

import type { Devices } from "../device/devices";
import type { Speaker } from "../device/speaker";

export const DevicesContext = createContext<Devices | null>(null);
export const SpeakerContext = createContext<Speaker | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) {
    throw new Error("The entry point must provide the devices.");
  }
  return value;
}

export const useDevices = (): Devices => useProvided(DevicesContext);
export const useSpeaker = (): Speaker => useProvided(SpeakerContext);

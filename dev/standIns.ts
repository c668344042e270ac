import type { Devices } from "../device/devices";

const FULL_DISK_SECONDS = 20;

/** Each takes the real devices, and makes one of them behave as it does on an unlucky phone. */
export const STAND_INS: Record<string, (devices: Devices) => Devices> = {
  "No mail account": (devices) => ({
    ...devices,
    mail: { ...devices.mail, compose: async () => "unavailable" },
  }),

  "Camera denied": ({ photos, ...devices }) => ({
    ...devices,
    photos: {
      ...photos,
      pick: async (source) => (source === "camera" ? "denied" : photos.pick(source)),
    },
  }),

  [`Writes fail for ${FULL_DISK_SECONDS} seconds`]({ storage, files, ...devices }) {
    const freedAt = Date.now() + FULL_DISK_SECONDS * 1000;
    const unlessFull = (write: () => Promise<void>): Promise<void> =>
      Date.now() < freedAt ? Promise.reject(new Error("The disk is full.")) : write();
    return {
      ...devices,
      storage: {
        ...storage,
        setItem: (key, value) => unlessFull(() => storage.setItem(key, value)),
      },
      files: { ...files, write: (path, contents) => unlessFull(() => files.write(path, contents)) },
    };
  },
};

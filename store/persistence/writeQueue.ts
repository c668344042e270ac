type Write = () => Promise<unknown>;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Runs writes in order. One that fails is kept for a retry, and holds up none of the others. */
export function createWriteQueue(onSettled: (hasFailures: boolean) => void) {
  const failed = new Map<string, Write>();
  let last = Promise.resolve();

  function enqueue(key: string, find: () => Write | undefined): Promise<void> {
    last = last.then(async () => {
      const write = find();
      await write?.().then(
        () => failed.delete(key),
        () => failed.set(key, write)
      );
      onSettled(failed.size > 0);
    });
    return last;
  }

  return {
    /** Takes the place of any failed write with the same key. */
    add: (key: string, write: Write): Promise<void> => enqueue(key, () => write),
    retry(): Promise<void> {
      for (const key of failed.keys()) {
        void enqueue(key, () => failed.get(key));
      }
      return last;
    },
    hasFailed: (isKey: (key: string) => boolean): boolean => [...failed.keys()].some(isKey),
  };
}

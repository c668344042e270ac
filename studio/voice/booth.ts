import Tinypool from "tinypool";

import type { Bank } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Order } from "./worker";

/** A pool of single-threaded processes, which make more clips a minute than threads of one do. */
export function openBooth({ voice, recordings }: Bank, jobs: number) {
  const pool = new Tinypool({
    filename: new URL("worker.ts", import.meta.url).href,
    runtime: "child_process",
    execArgv: process.execArgv,
    minThreads: jobs,
    maxThreads: jobs,
  });
  return {
    async make(line: Line, take = 0): Promise<Buffer> {
      const order: Order = { voice, line, take, recording: recordings.get(line.text) };
      return Buffer.from(await pool.run(order), "base64");
    },
    close: () => pool.destroy(),
  };
}

export const TAP_GAP = 400;

/** A press may drift this far, in points, and still be a tap. Any further is a swipe. */
const LONGEST_DRIFT = 32;

export interface Place {
  x: number;
  y: number;
}

export const isSwipe = (from: Place, to: Place): boolean =>
  Math.hypot(to.x - from.x, to.y - from.y) > LONGEST_DRIFT;

/** Drops a tap that follows the last accepted one too closely, so that a tremor acts only once. */
export function createTapGate() {
  let last: { time: number; place?: Place } = { time: -Infinity };
  return {
    accept(time: number, place?: Place): boolean {
      if (time - last.time < TAP_GAP) {
        return false;
      }
      last = { time, place };
      return true;
    },
    lastPlace: (): Place | undefined => last.place,
  };
}

/** The one gate that every control shares. */
export const tapGate = createTapGate();

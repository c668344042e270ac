import { useState } from "react";

/** State that belongs to one item of a session, and is gone when the item changes. */
export function useItemState<Value>(
  position: number
): [Value | undefined, (value: Value | undefined) => void] {
  const [held, setHeld] = useState<{ position: number; value?: Value }>({ position });
  if (held.position !== position) {
    setHeld({ position });
  }
  return [
    held.position === position ? held.value : undefined,
    (value) => setHeld({ position, value }),
  ];
}

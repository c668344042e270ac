import { useDeferredValue } from "react";

/** False in a component's first frame, so that its heavy part need not hold up the answer to a tap. */
export const useIsPainted = (): boolean => useDeferredValue(true, false);

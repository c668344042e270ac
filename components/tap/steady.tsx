import { type ComponentType, memo } from "react";
import useLatestCallback from "use-latest-callback";

import type { TapProps } from "./Tap";

/** One change gives every control on a screen a new handler. This draws only those that look new. */
export function steady<Props extends TapProps>(Control: ComponentType<Props>) {
  const Remembered = memo(Control) as ComponentType<Props>;
  return function Steady(props: Props) {
    const onTap = useLatestCallback(props.onTap);
    return <Remembered {...props} onTap={onTap} />;
  };
}

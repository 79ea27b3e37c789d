import { useEffect, useState } from "react";

import { AccessibilityInfo } from "react-native";

/** Follows a fraction over a few frames, or at once when the system asks for less motion. */
export function useEased(target: number): number {
  const [shown, setShown] = useState(target);

  useEffect(() => {
    if (shown === target) return;
    const frame = requestAnimationFrame(async () => {
      const isThere =
        Math.abs(target - shown) < 0.004 ||
        (await AccessibilityInfo.isReduceMotionEnabled());
      setShown(isThere ? target : shown + (target - shown) * 0.25);
    });
    return () => cancelAnimationFrame(frame);
  }, [shown, target]);

  return shown;
}

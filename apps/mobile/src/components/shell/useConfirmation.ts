import { useCallback } from "react";

import { countOf } from "@daylark/domain/text/countOf";

import { useServices } from "./services";

/** Returns the function that shows a passing message, with the points that were earned. */
export function useConfirmation(): (text: string, points?: number) => void {
  const { store } = useServices().session;
  return useCallback(
    (text, points = 0) =>
      store.setState({
        toast: {
          text: points > 0 ? `${text} · +${countOf(points, "point")}` : text,
        },
      }),
    [store],
  );
}

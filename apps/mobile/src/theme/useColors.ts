import { useColorScheme } from "react-native";

import { type Colors, PALETTE } from "./palette";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? PALETTE.dark : PALETTE.light;
}

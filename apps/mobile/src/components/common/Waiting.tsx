import type { ReactElement } from "react";

import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ActivityIndicator, View } from "react-native";

import { useColors } from "../../theme/useColors";
import type { HistoryStatus } from "../shell/useHistory";
import { Banner } from "./Banner";

/** Stands where history will be, so that days that are not loaded never look empty. */
export function Waiting({
  label = "Loading",
  history,
}: {
  label?: string;
  history?: HistoryStatus;
}): ReactElement {
  const { amber } = useColors();
  if (history?.hasFailed) {
    return (
      <Banner
        isProblem
        icon={CircleAlert}
        text="Your history could not be read."
        action={{ label: "Retry", onPress: history.retry }}
      />
    );
  }
  return (
    <View className="py-12">
      <ActivityIndicator aria-label={label} color={amber} />
    </View>
  );
}

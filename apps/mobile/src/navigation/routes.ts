import type {
  Category,
  DayActivity,
} from "@daylark/domain/activity/activitySchema";
import type { Day } from "@daylark/domain/day/day";
import type { MoodEntry } from "@daylark/domain/mood/moodSchema";
import {
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export const PROGRESS_SEGMENTS = [
  "Diary",
  "Stats",
  "Today report",
  "Monthly",
] as const;

export type TabRoutes = {
  Today: undefined;
  Inspire: undefined;
  Mood: undefined;
  Progress: { segment: (typeof PROGRESS_SEGMENTS)[number] } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Activity: { activity?: DayActivity; date?: Day; category?: Category };
  Entry: { entry: MoodEntry };
  Positivity: { period: number };
  Favourites: undefined;
};

/** Tab names are reachable from a screen inside the tabs. */
export function useNavigator(): NativeStackNavigationProp<
  StackRoutes & TabRoutes
> {
  return useNavigation();
}

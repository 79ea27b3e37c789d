import type { ReactElement } from "react";

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { InspireScreen } from "../components/inspire/InspireScreen";
import { MoodScreen } from "../components/mood/MoodScreen";
import { ProgressScreen } from "../components/progress/ProgressScreen";
import { PreferencesScreen } from "../components/settings/PreferencesScreen";
import { TodayScreen } from "../components/today/TodayScreen";
import { BottomBar } from "./BottomBar";
import type { TabRoutes } from "./routes";
import { sceneLayout } from "./Scene";

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={sceneLayout}
      tabBar={(props) => <BottomBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Inspire" component={InspireScreen} />
      <Tab.Screen name="Mood" component={MoodScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={PreferencesScreen} />
    </Tab.Navigator>
  );
}

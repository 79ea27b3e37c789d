import type { ReactElement, ReactNode } from "react";

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { View } from "react-native";

import { InspireScreen } from "../components/inspire/InspireScreen";
import { MoodScreen } from "../components/mood/MoodScreen";
import { ProgressScreen } from "../components/progress/ProgressScreen";
import { PreferencesScreen } from "../components/settings/PreferencesScreen";
import { TodayScreen } from "../components/today/TodayScreen";
import { BottomBar } from "./BottomBar";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();

/** In a browser the other tabs lie behind the chosen one, where the Tab key would still reach them. */
function Scene({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === name,
  );
  return (
    <View className={isChosen ? "flex-1" : "flex-1 web:invisible"}>
      {children}
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Scene name={route.name}>{children}</Scene>
      )}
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

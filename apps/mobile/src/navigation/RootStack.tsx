import { type ReactElement, useEffect, useMemo, useState } from "react";

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { EditorScreen } from "../components/editor/EditorScreen";
import { FavouritesScreen } from "../components/inspire/FavouritesScreen";
import { EntryScreen } from "../components/mood/EntryScreen";
import { WelcomeScreen } from "../components/onboarding/WelcomeScreen";
import { PositivityScreen } from "../components/positivity/PositivityScreen";
import { useServices, useSessionState } from "../components/shell/services";
import { useColors } from "../theme/useColors";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";
import { sceneLayout } from "./Scene";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const { store } = useServices().session;
  const onboarded = useSessionState(
    ({ records }) => records.settings.onboarded,
  );
  const wantedTab = useSessionState((state) => state.wantedTab);
  const container = useNavigationContainerRef<StackRoutes>();
  const [isReady, setReady] = useState(false);
  const { backdrop } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: backdrop },
    }),
    [backdrop],
  );

  useEffect(() => {
    if (!isReady || !wantedTab) return;
    if (onboarded)
      container.navigate("Tabs", { screen: wantedTab }, { pop: true });
    store.setState({ wantedTab: null });
  }, [isReady, wantedTab, onboarded, container, store]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false }}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Activity" component={EditorScreen} />
            <Stack.Screen name="Entry" component={EntryScreen} />
            <Stack.Screen name="Positivity" component={PositivityScreen} />
            <Stack.Screen name="Favourites" component={FavouritesScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { type ReactElement, useEffect } from "react";

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { RootStack } from "../../navigation/RootStack";
import { Waiting } from "../common/Waiting";
import { Notices } from "./Notices";
import { useServices, useSessionState } from "./services";
import { ToastLine } from "./ToastLine";
import { TroubleScreen } from "./TroubleScreen";

const CRASHED = "This screen ran into a problem. Your data is safe.";
const FILL = { flex: 1 };

export function Shell(): ReactElement {
  const { ports, session } = useServices();
  const phase = useSessionState((state) => state.phase);
  const failure = useSessionState((state) => state.failure);
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
  });
  const shown = hasFonts || fontError ? phase : "loading";

  // Not in start(): Android also runs the bundle without a screen, to draw the widget.
  useEffect(() => void session.launch(), [session]);

  useEffect(() => {
    if (shown !== "loading") ports.device.hideSplash();
  }, [shown, ports]);

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <View role="main" className="flex-1 bg-backdrop">
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          <SafeAreaView edges={["top", "left", "right"]} style={FILL}>
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <TroubleScreen text={CRASHED} onRetry={resetErrorBoundary} />
              )}
            >
              <Notices />
              {shown === "ready" && <RootStack />}
              {shown === "erasing" && <Waiting label="Erasing" />}
              {shown === "failed" && (
                <TroubleScreen text={failure} onRetry={session.launch} />
              )}
              <ToastLine />
            </ErrorBoundary>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </View>
    </SafeAreaProvider>
  );
}

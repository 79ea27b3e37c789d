import "react-native";

// Props that react-native-web understands and phones ignore.
declare module "react-native" {
  interface TextProps {
    "aria-level"?: number;
  }
  interface PressableProps {
    onKeyDown?: (event: { key: string; preventDefault(): void }) => void;
  }
}

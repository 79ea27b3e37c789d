import type { ReactElement } from "react";

import { View } from "react-native";

import { version } from "../../../package.json";
import { Logo } from "../common/Logo";
import { Panel } from "../common/Panel";
import { Txt } from "../common/Txt";

export function AboutPanel(): ReactElement {
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <Logo size={44} />
        <View className="flex-1">
          <Txt variant="strong">Daylark</Txt>
          <Txt variant="caption" tone="muted">{`Version ${version}`}</Txt>
        </View>
      </View>
      <Txt variant="small" tone="muted">
        Quotes are as commonly attributed, and come from
        success-motivational-quotes by Sanan Ali (MIT licence). The typeface is
        Inter (SIL Open Font License), and the icons are Lucide (ISC licence).
      </Txt>
    </Panel>
  );
}

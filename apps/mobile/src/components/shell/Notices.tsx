import type { ReactElement } from "react";

import CircleAlert from "lucide-react-native/icons/circle-alert";
import { ScrollView } from "react-native";

import { Banner } from "../common/Banner";
import { COLUMN } from "../common/Page";
import { useServices, useSessionState } from "./services";

const LEAVE_ROOM = { flexGrow: 0, flexShrink: 0, maxHeight: "33%" } as const;

export function Notices(): ReactElement | null {
  const { store, catchUp } = useServices().session;
  const saveFailed = useSessionState((state) => state.saveFailed);
  const notices = useSessionState((state) => state.notices);
  if (!saveFailed && notices.length === 0) return null;

  return (
    <ScrollView
      tabIndex={0}
      style={LEAVE_ROOM}
      contentContainerClassName={`${COLUMN} gap-2 pt-2`}
    >
      {saveFailed && (
        <Banner
          isProblem
          icon={CircleAlert}
          text="Your changes could not be saved yet. Is the phone's storage full?"
          action={{ label: "Retry", onPress: catchUp }}
        />
      )}
      {notices.length > 0 && (
        <Banner
          icon={CircleAlert}
          text={notices.join("\n")}
          onDismiss={() => store.setState({ notices: [] })}
        />
      )}
    </ScrollView>
  );
}

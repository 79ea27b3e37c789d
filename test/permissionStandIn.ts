import type { Permission } from "@daylark/platform";

type Holder = {
  getState(): { permission: Permission };
  setState(state: { permission: Permission }): void;
};

/** The user allows whatever they are asked, and is asked only while undetermined. */
export function permissionCalls(
  state: Holder,
): Record<"permission" | "requestPermission", () => Promise<Permission>> {
  return {
    permission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === "undetermined")
        state.setState({ permission: "granted" });
      return state.getState().permission;
    },
  };
}

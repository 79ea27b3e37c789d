import "./theme/global.css";

import type { ReactElement } from "react";

import type { Ports } from "@daylark/platform";
import { registerRootComponent } from "expo";

import { Shell } from "./components/shell/Shell";
import { ServicesContext } from "./components/shell/services";
import { type AppSession, createAppSession } from "./state/session";

export function start(ports: Ports): AppSession {
  const session = createAppSession(ports);
  const services = { ports, session };
  registerRootComponent(function Daylark(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Shell />
      </ServicesContext>
    );
  });
  return session;
}

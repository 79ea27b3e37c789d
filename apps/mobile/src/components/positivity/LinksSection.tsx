import { Fragment, memo, type ReactElement, useMemo } from "react";

import { isClearLink, moodFactors } from "@daylark/domain/mood/moodFactors";
import { linkRange } from "@daylark/domain/mood/positivityReport";
import Sprout from "lucide-react-native/icons/sprout";

import { Group } from "../common/Group";
import { Hairline, Panel } from "../common/Panel";
import { Txt } from "../common/Txt";
import { Waiting } from "../common/Waiting";
import { useCurrentDay, useSessionState } from "../shell/services";
import { useHistory } from "../shell/useHistory";
import { ClearLink, OpenFactor } from "./FactorViews";
import { Finding } from "./Finding";

export const LinksSection = memo(function LinksSection(): ReactElement {
  const today = useCurrentDay();
  const moods = useSessionState(({ records }) => records.moods);
  const activities = useSessionState(({ records }) => records.activities);
  const history = useHistory(
    ["moods", linkRange(today)],
    ["activities", linkRange(today)],
  );
  const factors = useMemo(
    () =>
      history.isReady
        ? moodFactors({ moods, activities }, linkRange(today))
        : null,
    [history.isReady, moods, activities, today],
  );
  if (!factors) return <Waiting history={history} />;

  const links = factors.filter(isClearLink);
  const others = factors.slice(links.length);

  return (
    <>
      <Group title="What goes with your mood">
        <Txt variant="small" tone="muted">
          From up to the last 365 days. Two things can go together without one
          bringing about the other.
        </Txt>

        {links.map((link) => (
          <ClearLink key={link.factor} link={link} />
        ))}
        {links.length === 0 && (
          <Finding
            icon={Sprout}
            title="Nothing stands out yet"
            text={
              others.length === 0
                ? "Tag your moods and tick off your activities, and their figures appear here from the first day."
                : "A few days can look like a pattern by luck, so Daylark names a link only once it keeps showing up. That usually takes a month or more."
            }
          />
        )}
      </Group>
      {others.length > 0 && (
        <Group
          title={links.length > 0 ? "Everything else" : "Your index so far"}
        >
          <Panel>
            {others.map((factor, i) => (
              <Fragment key={factor.factor}>
                {i > 0 && <Hairline />}
                <OpenFactor factor={factor} />
              </Fragment>
            ))}
          </Panel>
          {others.some(({ verdict }) => verdict === "unclear") && (
            <Txt variant="small" tone="muted">
              Where there is no clear link, the gap could be luck. It would take
              a steadier gap, or more days, to be sure.
            </Txt>
          )}
        </Group>
      )}
    </>
  );
});

import { type ReactElement, useState } from "react";

import { MOOD_NAMES, MOOD_VALUES } from "@daylark/domain/mood/moodSchema";
import type { MoodSummary } from "@daylark/domain/mood/moodSummary";
import { positivityIndex } from "@daylark/domain/mood/positivityIndex";
import { sumOf } from "@daylark/domain/records/sumOf";
import { countOf } from "@daylark/domain/text/countOf";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { View } from "react-native";

import { Glyph } from "../common/Glyph";
import { Hairline } from "../common/Panel";
import { Touchable } from "../common/Touchable";
import { Txt } from "../common/Txt";

/** A face is worth the index that it would give alone. */
const FACES = MOOD_VALUES.map((value) => ({
  value,
  name: MOOD_NAMES[value],
  worth: positivityIndex(value, 1) ?? 0,
}));

function Sum({
  summary: { faces, count, index },
}: {
  summary: MoodSummary;
}): ReactElement {
  const used = FACES.filter(({ value }) => faces[value] > 0).reverse();
  const total = sumOf(used, ({ value, worth }) => faces[value] * worth);
  return (
    <View
      testID="positivity.workings"
      className="gap-1.5 rounded-xl bg-backdrop p-3"
    >
      {used.map(({ value, name, worth }) => (
        <View
          accessible
          key={value}
          className="flex-row flex-wrap justify-between gap-x-2"
        >
          <Txt variant="small">{`${faces[value]} ${name} × ${worth}`}</Txt>
          <Txt variant="small" className="ml-auto">
            {faces[value] * worth}
          </Txt>
        </View>
      ))}
      <Hairline />
      <Txt variant="label">{`${total} ÷ ${countOf(count, "entry")} ${total % count === 0 ? "=" : "rounds to"} ${index}`}</Txt>
    </View>
  );
}

export function Workings({ summary }: { summary: MoodSummary }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="mt-1 border-t border-line pt-1">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="flex-row items-center justify-between"
      >
        <Txt variant="label" tone="accent" className="shrink">
          How this is worked out
        </Txt>
        <Glyph
          icon={isOpen ? ChevronUp : ChevronDown}
          size={18}
          tone="accent"
        />
      </Touchable>
      {isOpen && (
        <View className="gap-3 pb-3">
          <Txt variant="small" tone="muted">
            {`Each face has a worth: ${FACES.map(({ name, worth }) => `${name} ${worth}`).join(", ")}. Your index is the average of your entries. Every entry counts the same, and days without one do not count.`}
          </Txt>
          {summary.count > 0 && <Sum summary={summary} />}
        </View>
      )}
    </View>
  );
}

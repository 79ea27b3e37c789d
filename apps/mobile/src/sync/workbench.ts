import type { ChangeContext, Records } from "@daylark/domain/records/records";

import type { Need } from "../db/recordStore";

export type Rule = (records: Records, context: ChangeContext) => Records;

/** What the routines in this folder may do with the state. */
export type Workbench = {
  records(): Records;
  /** Loads what the rule needs, turns the day and applies the rule. Rejects, unchanged, when a read fails. */
  change(rule: Rule, needs?: readonly Need[]): Promise<void>;
  /** Whether everything changed so far is now stored. */
  save(): Promise<boolean>;
};

export const unchanged: Rule = (records) => records;

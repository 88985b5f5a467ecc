import { common, commonErrors, states, units } from "./en/common";
import { categories, statuses, tabs } from "./en/labels";
import { more, privacy } from "./en/more";
import { outbox, outboxErrors } from "./en/outbox";

export const en = {
  categories,
  common,
  more,
  outbox,
  privacy,
  states,
  statuses,
  tabs,
  units,
  /** Keyed by API error code. */
  errors: {
    ...commonErrors,
    ...outboxErrors,
  },
};

export type Strings = typeof en;

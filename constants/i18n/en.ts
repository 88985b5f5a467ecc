import { common, commonErrors, states, units } from "./en/common";
import { categories, statuses, tabs } from "./en/labels";
import { more, privacy } from "./en/more";

export const en = {
  categories,
  common,
  more,
  privacy,
  states,
  statuses,
  tabs,
  units,
  /** Keyed by API error code. */
  errors: {
    ...commonErrors,
  },
};

export type Strings = typeof en;

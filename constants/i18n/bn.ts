import { common, commonErrors, states, units } from "./bn/common";
import { categories, statuses, tabs } from "./bn/labels";
import { more, privacy } from "./bn/more";
import type { Strings } from "./en";

export const bn: Strings = {
  categories,
  common,
  more,
  privacy,
  states,
  statuses,
  tabs,
  units,
  errors: {
    ...commonErrors,
  },
};

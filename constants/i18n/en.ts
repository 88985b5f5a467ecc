import { common, commonErrors, states, units } from "./en/common";
import { categories, statuses, tabs } from "./en/labels";
import { more, privacy } from "./en/more";
import { outbox, outboxErrors } from "./en/outbox";
import { feed, myReports, newReport, report } from "./en/reports";

export const en = {
  categories,
  common,
  feed,
  more,
  myReports,
  newReport,
  outbox,
  privacy,
  report,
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

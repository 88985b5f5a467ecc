import { common, commonErrors, states, units } from "./bn/common";
import { categories, statuses, tabs } from "./bn/labels";
import { more, privacy } from "./bn/more";
import { outbox, outboxErrors } from "./bn/outbox";
import { feed, myReports, newReport, report } from "./bn/reports";
import type { Strings } from "./en";

export const bn: Strings = {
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
  errors: {
    ...commonErrors,
    ...outboxErrors,
  },
};

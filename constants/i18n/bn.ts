import { asset, assetSearch, assetTypes, scan } from "./bn/assets";
import { common, commonErrors, states, units } from "./bn/common";
import { categories, statuses, tabs } from "./bn/labels";
import { map } from "./bn/map";
import { more, privacy } from "./bn/more";
import { outbox, outboxErrors } from "./bn/outbox";
import { feed, myReports, newReport, report } from "./bn/reports";
import type { Strings } from "./en";

export const bn: Strings = {
  asset,
  assetSearch,
  assetTypes,
  categories,
  common,
  feed,
  map,
  more,
  myReports,
  newReport,
  outbox,
  privacy,
  report,
  scan,
  states,
  statuses,
  tabs,
  units,
  errors: {
    ...commonErrors,
    ...outboxErrors,
  },
};

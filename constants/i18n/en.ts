import { asset, assetSearch, assetTypes, scan } from "./en/assets";
import { common, commonErrors, states, units } from "./en/common";
import { categories, statuses, tabs } from "./en/labels";
import { map } from "./en/map";
import { more, privacy } from "./en/more";
import { outbox, outboxErrors } from "./en/outbox";
import { feed, myReports, newReport, report } from "./en/reports";

export const en = {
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
  /** Keyed by API error code. */
  errors: {
    ...commonErrors,
    ...outboxErrors,
  },
};

export type Strings = typeof en;

import { asset, assetSearch, assetTypes, scan } from "./en/assets";
import { account, accountErrors, signIn } from "./en/account";
import { billErrors, billForm, billRefusals, bills } from "./en/bills";
import { common, commonErrors, states, units } from "./en/common";
import { fieldUpdate, fieldworkErrors, reviewFlags, submissions, survey } from "./en/fieldwork";
import { history } from "./en/history";
import { categories, statuses, tabs } from "./en/labels";
import { map } from "./en/map";
import { more, privacy } from "./en/more";
import { notifications } from "./en/notifications";
import { outbox, outboxErrors } from "./en/outbox";
import { contracts, overview, projects } from "./en/projects";
import { feed, myReports, newReport, report } from "./en/reports";
import { taskDetail, taskForm, tasks } from "./en/tasks";
import { review, reviewQueue, sharing, triage, triageErrors } from "./en/triage";

export const en = {
  asset,
  assetSearch,
  assetTypes,
  account,
  billForm,
  billRefusals,
  bills,
  categories,
  common,
  contracts,
  feed,
  fieldUpdate,
  history,
  map,
  more,
  myReports,
  newReport,
  notifications,
  outbox,
  overview,
  privacy,
  projects,
  report,
  scan,
  review,
  reviewFlags,
  reviewQueue,
  sharing,
  signIn,
  states,
  statuses,
  submissions,
  survey,
  tabs,
  taskDetail,
  taskForm,
  tasks,
  triage,
  units,
  /** Keyed by API error code. */
  errors: {
    ...commonErrors,
    ...billErrors,
    ...fieldworkErrors,
    ...accountErrors,
    ...outboxErrors,
    ...triageErrors,
  },
};

export type Strings = typeof en;

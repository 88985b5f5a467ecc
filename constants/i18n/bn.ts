import { asset, assetSearch, assetTypes, scan } from "./bn/assets";
import { account, accountErrors, signIn } from "./bn/account";
import { billErrors, billForm, billRefusals, bills } from "./bn/bills";
import { common, commonErrors, states, units } from "./bn/common";
import { fieldUpdate, fieldworkErrors, reviewFlags, submissions, survey } from "./bn/fieldwork";
import { history } from "./bn/history";
import { categories, statuses, tabs } from "./bn/labels";
import { map } from "./bn/map";
import { more, privacy } from "./bn/more";
import { notifications } from "./bn/notifications";
import { outbox, outboxErrors } from "./bn/outbox";
import { contracts, overview, projects } from "./bn/projects";
import { feed, myReports, newReport, report } from "./bn/reports";
import { taskDetail, taskForm, tasks } from "./bn/tasks";
import { review, reviewQueue, sharing, triage, triageErrors } from "./bn/triage";
import type { Strings } from "./en";

export const bn: Strings = {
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
  errors: {
    ...commonErrors,
    ...billErrors,
    ...fieldworkErrors,
    ...accountErrors,
    ...outboxErrors,
    ...triageErrors,
  },
};

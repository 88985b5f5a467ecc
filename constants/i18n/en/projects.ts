import { pluralize } from "@/constants/i18n/numerals";

export const overview = {
  openReports: "open reports",
  daysToFix: "days to fix",
  pendingReviews: "to review",
  overdueTasks: "tasks overdue",
  unavailable: "Could not load the agency's figures",
  formatMedianNote: (reportCount: number, dayCount: number) =>
    `Days to fix is the median of the last ${pluralize(reportCount, "report")} fixed in ${dayCount} days.`,
  formatNoFixesNote: (dayCount: number) => `No report was fixed in the last ${dayCount} days.`,
  formatLimitNote: (limit: string) => `Counts stop at ${limit}.`,
};

export const projects = {
  search: "Search projects",
  emptyTitle: "No projects yet",
  emptyMessage: "A manager adds programmes and projects in the back office.",
  project: "Project",
  approvedProgress: "approved progress",
  archived: "This project is archived",
  sections: {
    packages: "Packages",
    sites: "Sites",
    photos: "Photos",
    contracts: "Contracts",
    tenders: "Tenders",
    payments: "Payments",
    history: "History",
  },
  noPackages: "No packages yet",
  noSites: "No sites yet",
  noContracts: "No contracts yet",
  noTenders: "No tenders yet",
  addInBackOffice: "A manager adds these in the back office.",
  noPhotos: "No approved photos yet",
  noPhotosMessage: "A field photo appears here once a supervisor approves it.",
  noUpdates: "No field updates yet",
  noUpdatesMessage: "Field staff send them from the tasks of this package.",
  nothingApproved: "Nothing approved yet",
  sitesMap: "Map of the project's sites",
  formatSince: (month: string) => `Since ${month}`,
  formatReference: (reference: string) => `Ref. ${reference}`,
  formatSiteCount: (count: number) => pluralize(count, "site"),
  formatPinLimit: (count: number) =>
    `The map shows the first ${count} sites. The Map tab shows them all.`,
  formatRadius: (distance: string) => `Photos count as on site within ${distance}`,
  formatApprovedOn: (date: string) => `Approved ${date}`,
  formatPendingCount: (count: number) => `${pluralize(count, "update")} pending`,
  formatChartLabel: (date: string, percent: string) =>
    `Approved progress since ${date}, now ${percent}`,
};

export const contracts = {
  contract: "Contract",
  value: "Contract value",
  archived: "This contract is archived",
  tender: "Tender",
  opens: "Opening date",
  closes: "Closing date",
  closesToday: "Closes today",
  closed: "The closing date has passed",
  awardedContract: "Awarded contract",
  formatClosesIn: (dayCount: number) => `Closes in ${pluralize(dayCount, "day")}`,
  formatSignedOn: (date: string) => `Signed ${date}`,
  formatContract: (number: string) => `Contract ${number}`,
  formatTender: (reference: string) => `Tender ${reference}`,
};

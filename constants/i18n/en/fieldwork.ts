import { pluralize } from "@/constants/i18n/numerals";
import type { ReviewFlag } from "@/types/fieldwork";

export const reviewFlags: Record<ReviewFlag, { title: string; message: string }> = {
  off_site: { title: "Off-site", message: "Taken outside the site." },
  low_accuracy: {
    title: "Weak GPS",
    message: "The phone could not say how exact its position was.",
  },
  mock_location: {
    title: "Simulated location",
    message: "The phone said that an app, not GPS, gave this position.",
  },
  clock_skew: {
    title: "Wrong clock",
    message: "The phone's clock was more than 5 minutes out, so the time taken may be wrong.",
  },
  duplicate_photo: { title: "Photo used before", message: "The same photo was already sent once." },
  progress_decreased: {
    title: "Progress went down",
    message: "This is lower than the last approved progress.",
  },
  task_changed: {
    title: "Task changed",
    message: "The task was cancelled, withdrawn or given to someone else before this arrived.",
  },
};

export const submissions = {
  onSite: "On site",
  mapLabel: "Map of the work location",
  noAnswer: "No answer",
  reportLocation: "the reported spot",
  pastUpdates: "Field updates",
  noUpdates: "No field updates yet.",
  saved: "Saved on this phone. It will send by itself.",
  takePhoto: "Take photo",
  retakePhoto: "Retake photo",
  removePhoto: "Remove photo",
  cameraOnly: "The time and your position are stamped on it.",
  cameraDeniedTitle: "The camera is off for Nojor",
  cameraDeniedMessage: "Field photos must be taken with the camera. Allow it in Settings.",
  locationDeniedTitle: "Location is off for Nojor",
  locationDeniedMessage: "Field work needs your GPS position. Allow it in Settings.",
  locating: "Finding your position",
  returnedTitle: "Returned for correction",
  formatOffSite: (distance: string, radius: string) =>
    `Taken ${distance} from the site. The limit is ${radius}.`,
  formatOnSite: (distance: string) => `Taken ${distance} from the site.`,
  formatLowAccuracy: (accuracy: string) => `The position may be out by ${accuracy}.`,
  formatDistanceFrom: (distance: string, name: string) => `${distance} from ${name}`,
};

export const fieldUpdate = {
  title: "Field update",
  add: "Add field update",
  submit: "Submit update",
  photoRequired: "Take a photo of the work.",
  noFixTitle: "This photo has no GPS position",
  noFixMessage: "Turn on location, step into the open and take it again.",
  fixRequired: "An update cannot be sent without GPS.",
  canStillSubmit: "You can still submit. Your supervisor will see this.",
  packageProgress: "Package progress",
  workProgress: "Work done",
  decrease: "Decrease progress",
  increase: "Increase progress",
  note: "Note",
  notePlaceholder: "What was done since the last update?",
  condition: "Condition",
  conditionOf: "Condition of",
  wholeAsset: "Whole asset",
  conditionHint: "Applied after approval",
  formatLastApproved: (percent: string) => `Last approved ${percent}`,
};

export const survey = {
  title: "Survey",
  fill: "Fill in a survey",
  submit: "Submit survey",
  progress: "Questions answered",
  recordPosition: "Record my position",
  recordAgain: "Record again",
  clear: "Clear",
  noFix: "No GPS position yet. Turn on location, step into the open and try again.",
  invalidNumber: "Enter a number, such as 12 or 3.5.",
  refusedAnswer: "This answer was not accepted. Change it and submit again.",
  answersKept: "Your earlier answers are filled in. Take photos and record the position again.",
  formatAnswered: (count: number, total: number) => `${count} of ${total} answered`,
  formatRange: (minimum: string, maximum: string) => `${minimum} to ${maximum}`,
  formatMinimum: (minimum: string) => `Enter ${minimum} or more.`,
  formatMaximum: (maximum: string) => `Enter ${maximum} or less.`,
  formatErrorCount: (count: number) => `${pluralize(count, "answer")} to check`,
  formatQuestionCount: (count: number) => pluralize(count, "question"),
};

export const fieldworkErrors = {
  assignee_outside_contract: "This contractor has no contract for that work. Choose someone else.",
  assignee_unavailable: "This person cannot take tasks. Choose someone else.",
  condition_without_asset: "A condition can be given only for an asset.",
  invalid_supersedes: "The update that this corrects is no longer returned.",
  location_required: "Choose a site, a report or an asset.",
  project_mismatch: "The package and the site must belong to the same project.",
  task_closed: "This task is already approved or cancelled, so it cannot be changed.",
  task_not_assigned: "This task is assigned to someone else.",
  template_mismatch: "This is not the survey that the task asks for.",
};

import type * as en from "@/constants/i18n/en/fieldwork";
import { toBanglaDigits } from "@/constants/i18n/numerals";

export const reviewFlags: typeof en.reviewFlags = {
  off_site: { title: "সাইটের বাইরে", message: "সাইটের বাইরে থেকে তোলা।" },
  low_accuracy: { title: "দুর্বল জিপিএস", message: "লোকেশন কতটা নিখুঁত, ফোন তা জানাতে পারেনি।" },
  mock_location: {
    title: "কৃত্রিম লোকেশন",
    message: "ফোন জানিয়েছে, এই লোকেশন জিপিএস নয়, কোনো অ্যাপ থেকে এসেছে।",
  },
  clock_skew: {
    title: "ঘড়ির সময় ভুল",
    message: "ফোনের ঘড়িতে ৫ মিনিটের বেশি গরমিল ছিল, তাই তোলার সময় ভুল হতে পারে।",
  },
  duplicate_photo: { title: "আগে ব্যবহৃত ছবি", message: "একই ছবি আগেও একবার পাঠানো হয়েছে।" },
  progress_decreased: { title: "অগ্রগতি কমেছে", message: "এটি সর্বশেষ অনুমোদিত অগ্রগতির চেয়ে কম।" },
  task_changed: {
    title: "কাজ বদলে গেছে",
    message: "এটি পৌঁছানোর আগেই কাজটি বাতিল বা প্রত্যাহার হয়েছে, অথবা অন্য কাউকে দেওয়া হয়েছে।",
  },
};

export const submissions: typeof en.submissions = {
  onSite: "সাইটের ভেতরে",
  mapLabel: "কাজের জায়গার ম্যাপ",
  noAnswer: "উত্তর নেই",
  reportLocation: "রিপোর্টের জায়গা",
  pastUpdates: "মাঠের আপডেট",
  noUpdates: "এখনো মাঠের কোনো আপডেট নেই।",
  saved: "এই ফোনে রাখা হয়েছে। নিজে থেকেই চলে যাবে।",
  takePhoto: "ছবি তুলুন",
  retakePhoto: "আবার ছবি তুলুন",
  removePhoto: "ছবি সরান",
  cameraOnly: "ছবিতে সময় ও আপনার লোকেশন যুক্ত হবে।",
  cameraDeniedTitle: "নজরের জন্য ক্যামেরা বন্ধ আছে",
  cameraDeniedMessage: "মাঠের ছবি ক্যামেরা দিয়েই তুলতে হয়। সেটিংসে অনুমতি দিন।",
  locationDeniedTitle: "নজরের জন্য লোকেশন বন্ধ আছে",
  locationDeniedMessage: "মাঠের কাজে আপনার জিপিএস লোকেশন লাগে। সেটিংসে অনুমতি দিন।",
  locating: "আপনার লোকেশন খোঁজা হচ্ছে",
  returnedTitle: "সংশোধনের জন্য ফেরত",
  formatOffSite: (distance, radius) => `সাইট থেকে ${distance} দূরে তোলা। সীমা ${radius}।`,
  formatOnSite: (distance) => `সাইট থেকে ${distance} দূরে তোলা।`,
  formatLowAccuracy: (accuracy) => `লোকেশনে ${accuracy} পর্যন্ত ভুল থাকতে পারে।`,
  formatDistanceFrom: (distance, name) => `${name} থেকে ${distance} দূরে`,
};

export const fieldUpdate: typeof en.fieldUpdate = {
  title: "মাঠের আপডেট",
  add: "মাঠের আপডেট দিন",
  submit: "আপডেট জমা দিন",
  photoRequired: "কাজের একটি ছবি তুলুন।",
  noFixTitle: "এই ছবিতে জিপিএস লোকেশন নেই",
  noFixMessage: "লোকেশন চালু করে খোলা জায়গায় গিয়ে আবার তুলুন।",
  fixRequired: "জিপিএস ছাড়া আপডেট পাঠানো যায় না।",
  canStillSubmit: "তবুও জমা দিতে পারবেন। সুপারভাইজার এটি দেখবেন।",
  packageProgress: "প্যাকেজের অগ্রগতি",
  workProgress: "কাজ হয়েছে",
  decrease: "অগ্রগতি কমান",
  increase: "অগ্রগতি বাড়ান",
  note: "নোট",
  notePlaceholder: "আগের আপডেটের পর কী কাজ হয়েছে?",
  condition: "অবস্থা",
  conditionOf: "কোন অংশের অবস্থা",
  wholeAsset: "পুরো স্থাপনা",
  conditionHint: "অনুমোদনের পর কার্যকর হবে",
  formatLastApproved: (percent) => `সর্বশেষ অনুমোদিত ${percent}`,
};

export const survey: typeof en.survey = {
  title: "জরিপ",
  fill: "জরিপ পূরণ করুন",
  submit: "জরিপ জমা দিন",
  progress: "উত্তর দেওয়া প্রশ্ন",
  recordPosition: "আমার লোকেশন নিন",
  recordAgain: "আবার নিন",
  clear: "মুছুন",
  noFix: "জিপিএস লোকেশন পাওয়া যায়নি। লোকেশন চালু করে খোলা জায়গায় গিয়ে আবার চেষ্টা করুন।",
  invalidNumber: "একটি সংখ্যা লিখুন, যেমন ১২ বা ৩.৫।",
  refusedAnswer: "এই উত্তর গ্রহণ করা হয়নি। বদলে আবার জমা দিন।",
  answersKept: "আগের উত্তরগুলো বসানো আছে। ছবি ও লোকেশন আবার নিন।",
  formatAnswered: (count, total) => toBanglaDigits(`${total}টির মধ্যে ${count}টির উত্তর হয়েছে`),
  formatRange: (minimum, maximum) => `${minimum} থেকে ${maximum}`,
  formatMinimum: (minimum) => `${minimum} বা তার বেশি লিখুন।`,
  formatMaximum: (maximum) => `${maximum} বা তার কম লিখুন।`,
  formatErrorCount: (count) => toBanglaDigits(`${count}টি উত্তর ঠিক করতে হবে`),
  formatQuestionCount: (count) => toBanglaDigits(`${count}টি প্রশ্ন`),
};

export const fieldworkErrors: typeof en.fieldworkErrors = {
  assignee_outside_contract: "এই কাজের জন্য এই ঠিকাদারের চুক্তি নেই। অন্য কাউকে বেছে নিন।",
  assignee_unavailable: "এই ব্যক্তিকে কাজ দেওয়া যাবে না। অন্য কাউকে বেছে নিন।",
  condition_without_asset: "অবস্থা শুধু কোনো স্থাপনার জন্যই দেওয়া যায়।",
  invalid_supersedes: "যে আপডেটটি সংশোধন করছেন, সেটি আর ফেরত অবস্থায় নেই।",
  location_required: "একটি সাইট, রিপোর্ট বা স্থাপনা বেছে নিন।",
  project_mismatch: "প্যাকেজ ও সাইট একই প্রকল্পের হতে হবে।",
  task_closed: "কাজটি আগেই অনুমোদিত বা বাতিল হয়েছে, তাই বদলানো যাবে না।",
  task_not_assigned: "এই কাজটি অন্য কাউকে দেওয়া আছে।",
  template_mismatch: "এই কাজের জন্য অন্য একটি জরিপ চাওয়া হয়েছে।",
};

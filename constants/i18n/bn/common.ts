import type * as en from "@/constants/i18n/en/common";
import { toBanglaDigits } from "@/constants/i18n/numerals";

export const common: typeof en.common = {
  appName: "নজর",
  tagline: "জানান। সমাধানে নজর রাখুন।",
  all: "সব",
  back: "ফিরে যান",
  cancel: "বাতিল",
  category: "ধরন",
  choose: "বেছে নিন",
  clearSearch: "লেখা মুছুন",
  close: "বন্ধ করুন",
  delete: "মুছুন",
  discard: "বাদ দিন",
  done: "ঠিক আছে",
  edit: "সংশোধন",
  loading: "লোড হচ্ছে",
  optional: "ঐচ্ছিক",
  reason: "কারণ",
  required: "এটি দিতে হবে।",
  retry: "আবার চেষ্টা",
  save: "সংরক্ষণ",
  search: "খুঁজুন",
  status: "অবস্থা",
  formatPosition: (position, total) => toBanglaDigits(`${position} / ${total}`),
  formatPhotoLabel: (position, total) => toBanglaDigits(`${total}টির মধ্যে ${position} নম্বর ছবি`),
  formatTooLong: (maxLength) => `${toBanglaDigits(maxLength)} অক্ষরের মধ্যে লিখুন।`,
};

export const states: typeof en.states = {
  errorTitle: "লোড করা যায়নি",
  nextPageError: "আর লোড করা যায়নি",
  refreshError: "হালনাগাদ করা যায়নি",
  noMatchTitle: "কিছু মেলেনি",
  noMatchMessage: "অন্য শব্দে খুঁজুন বা ফিল্টার কমান।",
  clearFilters: "ফিল্টার সরান",
  accessDeniedTitle: "দেখার অনুমতি নেই",
  accessDeniedMessage: "আপনার অ্যাকাউন্ট থেকে এটি দেখা যাবে না।",
  notFoundTitle: "পাওয়া যায়নি",
  notFoundMessage: "হয়তো এটি সরানো হয়েছে, অথবা লিংকটি ভুল।",
  openSettings: "সেটিংস খুলুন",
  offlineTitle: "ইন্টারনেট সংযোগ নেই",
  offlineMessage: "সংযোগ ফিরলেই এটি লোড হবে।",
  offlineCacheMessage: "এই ফোনে রাখা তথ্য দেখানো হচ্ছে।",
  crashTitle: "একটি সমস্যা হয়েছে",
  crashMessage: "আপনার খসড়া ও না-পাঠানো সবকিছু এই ফোনে নিরাপদ আছে।",
  formatOfflineAge: (age) => `অফলাইন · হালনাগাদ ${age}`,
  formatUpdatedAge: (age) => `হালনাগাদ ${age}`,
};

export const units: typeof en.units = {
  meters: "মি",
  kilometers: "কিমি",
  justNow: "এইমাত্র",
  today: "আজ",
  yesterday: "গতকাল",
  formatMinutesAgo: (count) => `${toBanglaDigits(count)} মিনিট আগে`,
  formatHoursAgo: (count) => `${toBanglaDigits(count)} ঘণ্টা আগে`,
  formatDaysAgo: (count) => `${toBanglaDigits(count)} দিন আগে`,
};

export const commonErrors: typeof en.commonErrors = {
  unknown: "একটি সমস্যা হয়েছে। আবার চেষ্টা করুন।",
  network_error: "সার্ভারে পৌঁছানো যায়নি। সংযোগ দেখে আবার চেষ্টা করুন।",
  timeout: "সার্ভার সময়মতো সাড়া দেয়নি। আবার চেষ্টা করুন।",
  server_error: "সার্ভারে এখন সমস্যা হচ্ছে। একটু পরে আবার চেষ্টা করুন।",
  invalid_input: "কিছু তথ্য ঠিক নেই। দেখে আবার চেষ্টা করুন।",
  not_authenticated: "চালিয়ে যেতে সাইন ইন করুন।",
  permission_denied: "আপনার অ্যাকাউন্ট থেকে এটি করা যাবে না।",
  not_found: "এটি পাওয়া যায়নি। হয়তো সরানো হয়েছে।",
  throttled: "অনেকবার চেষ্টা করা হয়েছে। একটু পরে আবার চেষ্টা করুন।",
  id_conflict: "এটি আগেই ভিন্ন তথ্যসহ পাঠানো হয়েছে।",
};

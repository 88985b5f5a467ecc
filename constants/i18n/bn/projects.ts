import type * as en from "@/constants/i18n/en/projects";
import { toBanglaDigits } from "@/constants/i18n/numerals";

export const overview: typeof en.overview = {
  openReports: "চলমান রিপোর্ট",
  daysToFix: "দিনে সমাধান",
  pendingReviews: "যাচাই বাকি",
  overdueTasks: "কাজে দেরি",
  unavailable: "সংস্থার হিসাব লোড করা যায়নি",
  formatMedianNote: (reportCount, dayCount) =>
    toBanglaDigits(
      `গত ${dayCount} দিনে সমাধান হওয়া শেষ ${reportCount}টি রিপোর্টের অর্ধেকে এই সময় বা তার কম লেগেছে।`,
    ),
  formatNoFixesNote: (dayCount) => toBanglaDigits(`গত ${dayCount} দিনে কোনো রিপোর্টের সমাধান হয়নি।`),
  formatLimitNote: (limit) => `${limit} পর্যন্ত গোনা হয়।`,
};

export const projects: typeof en.projects = {
  search: "প্রকল্প খুঁজুন",
  emptyTitle: "এখনো কোনো প্রকল্প নেই",
  emptyMessage: "ম্যানেজার ব্যাক অফিস থেকে কর্মসূচি ও প্রকল্প যোগ করেন।",
  project: "প্রকল্প",
  approvedProgress: "অনুমোদিত অগ্রগতি",
  archived: "এই প্রকল্প আর্কাইভ করা হয়েছে",
  sections: {
    packages: "প্যাকেজ",
    sites: "সাইট",
    photos: "ছবি",
    contracts: "চুক্তি",
    tenders: "দরপত্র",
    payments: "বিল",
    history: "ইতিহাস",
  },
  noPackages: "এখনো কোনো প্যাকেজ নেই",
  noSites: "এখনো কোনো সাইট নেই",
  noContracts: "এখনো কোনো চুক্তি নেই",
  noTenders: "এখনো কোনো দরপত্র নেই",
  addInBackOffice: "ম্যানেজার ব্যাক অফিস থেকে এগুলো যোগ করেন।",
  noPhotos: "এখনো কোনো অনুমোদিত ছবি নেই",
  noPhotosMessage: "সুপারভাইজার অনুমোদন করলে মাঠের ছবি এখানে দেখা যাবে।",
  noUpdates: "এখনো মাঠের কোনো আপডেট নেই",
  noUpdatesMessage: "মাঠকর্মীরা এই প্যাকেজের কাজ থেকে আপডেট পাঠান।",
  nothingApproved: "এখনো কিছু অনুমোদিত হয়নি",
  sitesMap: "প্রকল্পের সাইটগুলোর ম্যাপ",
  formatSince: (month) => `${month} থেকে`,
  formatReference: (reference) => `রেফারেন্স ${reference}`,
  formatSiteCount: (count) => `${toBanglaDigits(count)}টি সাইট`,
  formatPinLimit: (count) =>
    `এই ম্যাপে প্রথম ${toBanglaDigits(count)}টি সাইট আছে। সবগুলো ম্যাপ ট্যাবে দেখুন।`,
  formatRadius: (distance) => `ছবি তোলার সীমা ${distance}`,
  formatApprovedOn: (date) => `অনুমোদন ${date}`,
  formatPendingCount: (count) => `${toBanglaDigits(count)}টি আপডেট অপেক্ষমাণ`,
  formatChartLabel: (date, percent) => `${date} থেকে অনুমোদিত অগ্রগতি, এখন ${percent}`,
};

export const contracts: typeof en.contracts = {
  contract: "চুক্তি",
  value: "চুক্তিমূল্য",
  archived: "এই চুক্তি আর্কাইভ করা হয়েছে",
  tender: "দরপত্র",
  opens: "শুরুর তারিখ",
  closes: "শেষ তারিখ",
  closesToday: "আজ শেষ দিন",
  closed: "শেষ তারিখ পেরিয়ে গেছে",
  awardedContract: "কার্যাদেশের চুক্তি",
  formatClosesIn: (dayCount) => `আর ${toBanglaDigits(dayCount)} দিন বাকি`,
  formatSignedOn: (date) => `স্বাক্ষর ${date}`,
  formatContract: (number) => `চুক্তি ${number}`,
  formatTender: (reference) => `দরপত্র ${reference}`,
};

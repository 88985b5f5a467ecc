import type * as en from "@/constants/i18n/en/notifications";
import { toBanglaDigits } from "@/constants/i18n/numerals";

export const notifications: typeof en.notifications = {
  title: "নোটিফিকেশন",
  channelName: "রিপোর্ট ও কাজ",
  formatBellLabel: (unreadCount) => `নোটিফিকেশন, নতুন ${toBanglaDigits(unreadCount)}`,
  unread: "নতুন",
  earlier: "আগের",
  markAllRead: "সব পড়া হয়েছে",
  emptyTitle: "এখনো কোনো নোটিফিকেশন নেই",
  citizenEmpty: {
    message: "রিপোর্ট পাঠান বা অনুসরণ করুন। সমাধান হওয়া পর্যন্ত প্রতিটি ধাপের খবর পাবেন।",
    action: "আশেপাশের রিপোর্ট দেখুন",
  },
  staffEmpty: {
    message: "নতুন কাজ এবং আপনার কাজ নিয়ে সিদ্ধান্ত এখানে দেখা যাবে।",
    action: "কাজ দেখুন",
  },
  alertsOffTitle: "নোটিফিকেশন বন্ধ",
  alertsOffMessage: "শুধু অ্যাপ খুললেই নতুন খবর দেখতে পাবেন।",
  turnOn: "চালু করুন",
  formatReport: (category) => `আপনার অনুসরণ করা রিপোর্ট: ${category}`,
  reportStatuses: {
    submitted: "রিপোর্ট জমা হয়েছে",
    acknowledged: "সংস্থা রিপোর্টটি দেখেছে",
    assigned: "কর্মীকে দায়িত্ব দেওয়া হয়েছে",
    in_progress: "কাজ শুরু হয়েছে",
    fixed: "সমস্যার সমাধান হয়েছে",
    rejected: "রিপোর্টটি নাকচ হয়েছে",
    duplicate: "সমস্যাটি আগেই জানানো হয়েছে",
  },
  merged: "অন্য একটি রিপোর্টের সঙ্গে যুক্ত হয়েছে",
  mergedBody: "সমস্যা একই, তাই এখন আপনি সেটি অনুসরণ করছেন",
  formatTransferred: (agencyName) => `এখন দায়িত্বে: ${agencyName}`,
  taskAssigned: "আপনার জন্য নতুন কাজ",
  submissions: {
    field_update: {
      submission_approved: "আপডেট অনুমোদিত হয়েছে",
      submission_returned: "আপডেট সংশোধনের জন্য ফেরত এসেছে",
      submission_reopened: "আপডেট আবার যাচাই করা হবে",
    },
    survey_response: {
      submission_approved: "জরিপ অনুমোদিত হয়েছে",
      submission_returned: "জরিপ সংশোধনের জন্য ফেরত এসেছে",
      submission_reopened: "জরিপ আবার যাচাই করা হবে",
    },
  },
  unknown: "আপনার জন্য নতুন খবর আছে",
};

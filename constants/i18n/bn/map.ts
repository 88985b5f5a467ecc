import type * as en from "@/constants/i18n/en/map";

export const map: typeof en.map = {
  layers: { reports: "রিপোর্ট", assets: "স্থাপনা", sites: "সাইট", projects: "প্রকল্প" },
  site: "সাইট",
  project: "প্রকল্প",
  myLocation: "আমার লোকেশনে যান",
  locationDeniedTitle: "নজরের জন্য লোকেশন বন্ধ আছে",
  locationDeniedMessage:
    "আপনি কোথায় আছেন তা দেখতে সেটিংসে অনুমতি দিন। ম্যাপ হাতে সরিয়েও দেখতে পারেন।",
  locationUnavailable: "আপনার লোকেশন পাওয়া যায়নি",
  loading: "ম্যাপ লোড হচ্ছে…",
  loadError: "এই এলাকার তথ্য আনা যায়নি",
  offlineMessage: "শুধু এই ফোনে অপেক্ষায় থাকা রিপোর্ট দেখানো হচ্ছে।",
  emptyTitle: "এখানে দেখানোর মতো কিছু নেই",
  emptyMessage: "ম্যাপ সরান বা ছোট করে দেখুন।",
  noLayers: "কী দেখবেন, ওপরে বেছে নিন",
  open: "খুলুন ›",
  previous: "আগেরটি",
  next: "পরেরটি",
  formatCluster: (count) => `এখানে ${count}টি`,
  formatAtLocation: (position) => `এই জায়গায় ${position}`,
  formatProgress: (percent) => `${percent} শেষ`,
};

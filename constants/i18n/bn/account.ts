import type * as en from "@/constants/i18n/en/account";
import { toBanglaDigits } from "@/constants/i18n/numerals";

export const signIn: typeof en.signIn = {
  title: "সাইন ইন",
  accountType: "অ্যাকাউন্টের ধরন",
  citizen: "নাগরিক",
  staff: "সংস্থার কর্মী",
  email: "ইমেইল ঠিকানা",
  emailInvalid: "সঠিক ইমেইল ঠিকানা লিখুন, যেমন name@example.com।",
  citizenHelp:
    "ইমেইলে ছয় অঙ্কের একটি কোড যাবে, তাই পাসওয়ার্ড মনে রাখতে হবে না। অ্যাকাউন্ট ছাড়াও সব সময় রিপোর্ট করা যায়।",
  sendCode: "ইমেইলে কোড পাঠান",
  checkEmail: "আপনার ইমেইল দেখুন",
  formatCodeSent: (email) =>
    `${email} ঠিকানায় কোড পাঠানো হয়েছে। এটি ১০ মিনিট কাজ করবে। না পেলে স্প্যাম ফোল্ডার দেখুন।`,
  code: "ছয় অঙ্কের কোড",
  codeInvalid: "ইমেইলে পাওয়া ছয়টি অঙ্ক লিখুন।",
  resendCode: "নতুন কোড পাঠান",
  codeResent: "নতুন কোড পাঠানো হচ্ছে",
  changeEmail: "ইমেইল বদলান",
  username: "ইউজারনেম",
  usernameRequired: "আপনার ইউজারনেম লিখুন।",
  password: "পাসওয়ার্ড",
  passwordRequired: "আপনার পাসওয়ার্ড লিখুন।",
  showPassword: "পাসওয়ার্ড দেখান",
  hidePassword: "পাসওয়ার্ড লুকান",
  staffHelp: "এগুলো আপনার সংস্থা দেয়। পাসওয়ার্ড ভুলে গেলে ম্যানেজারকে নতুন পাসওয়ার্ড দিতে বলুন।",
  offlineMessage: "চালিয়ে যেতে ইন্টারনেটে যুক্ত হন।",
  throttledTitle: "অনেকবার চেষ্টা করা হয়েছে",
  formatRetryDelay: (minuteCount) =>
    minuteCount > 60
      ? `${toBanglaDigits(Math.ceil(minuteCount / 60))} ঘণ্টা পরে আবার চেষ্টা করুন।`
      : `${toBanglaDigits(minuteCount)} মিনিট পরে আবার চেষ্টা করুন।`,
  expiredTitle: "আপনি সাইন আউট হয়ে গেছেন",
  expiredMessage: "চালিয়ে যেতে আবার সাইন ইন করুন। না-পাঠানো সবকিছু এই ফোনে নিরাপদ আছে।",
};

export const account: typeof en.account = {
  title: "অ্যাকাউন্ট",
  signInHint: "সংস্থার কর্মীদের জন্য, আর ফোন বদলালেও আপনার রিপোর্ট সঙ্গে রাখতে",
  signedIn: "সাইন ইন করা আছে",
  roles: {
    citizen: "নাগরিক",
    field: "মাঠকর্মী",
    contractor: "ঠিকাদার",
    supervisor: "সুপারভাইজার",
    manager: "ম্যানেজার",
    auditor: "নিরীক্ষক",
  },
  changePassword: "পাসওয়ার্ড বদলান",
  currentPassword: "এখনকার পাসওয়ার্ড",
  newPassword: "নতুন পাসওয়ার্ড",
  newPasswordHint: "অন্তত ৮ অক্ষর",
  repeatedPassword: "নতুন পাসওয়ার্ড আবার লিখুন",
  passwordMismatch: "নতুন পাসওয়ার্ড দুটি মেলেনি।",
  otherPhonesSignOut: "এই ফোনে সাইন ইন থাকবে। অন্য সব ফোন থেকে সাইন আউট হয়ে যাবে।",
  savePassword: "নতুন পাসওয়ার্ড রাখুন",
  passwordChanged: "পাসওয়ার্ড বদলানো হয়েছে",
  signOut: "সাইন আউট",
  signOutQuestion: "এই ফোন থেকে সাইন আউট করবেন?",
  signOutMessage: "অফলাইনে ব্যবহারের জন্য রাখা আপনার তথ্য এই ফোন থেকে মুছে যাবে।",
  formatUnsentCount: (count) => `${toBanglaDigits(count)}টি এখনো পাঠানো হয়নি`,
  unsentOnSignOut: "আপনি এখানে আবার সাইন ইন না করা পর্যন্ত না-পাঠানো কাজ এই ফোনেই থাকবে।",
  deleteAccount: "অ্যাকাউন্ট মুছুন",
  deleteQuestion: "অ্যাকাউন্ট মুছে ফেলবেন?",
  deleteMessage:
    "আপনার ইমেইল ঠিকানা, অনুসরণের তালিকা ও নোটিফিকেশন চিরতরে মুছে যাবে। আপনার রিপোর্ট সবাই দেখতে পাবে, তবে আপনার সঙ্গে তার কোনো যোগ থাকবে না।",
  unsentOnDelete: "না-পাঠানো রিপোর্টও অ্যাকাউন্টের সঙ্গে মুছে যাবে।",
  deleted: "আপনার অ্যাকাউন্ট মুছে ফেলা হয়েছে",
  attach: {
    title: "এই ফোনের রিপোর্ট",
    question: "এগুলো আপনার অ্যাকাউন্টে যোগ করবেন?",
    benefit: "যে ফোনেই সাইন ইন করুন, এগুলো দেখতে পাবেন এবং খবর পাবেন।",
    formatReportCount: (count) => `এই ফোন থেকে পাঠানো ${toBanglaDigits(count)}টি রিপোর্ট`,
    formatFollowCount: (count) => `এই ফোনে অনুসরণ করা ${toBanglaDigits(count)}টি রিপোর্ট`,
    sharedPhone:
      "এগুলো অন্য কারও হলে “এখন না” বেছে নিন। তাহলে এগুলো ফোনেই থাকবে, সাইন আউট করলে আবার দেখা যাবে। কে রিপোর্ট করেছেন তা কখনোই কেউ দেখতে পায় না।",
    confirm: "অ্যাকাউন্টে যোগ করুন",
    decline: "এখন না",
    done: "আপনার অ্যাকাউন্টে যোগ হয়েছে",
    reminder: "এই ফোনের কিছু রিপোর্ট আপনার অ্যাকাউন্টে নেই",
    review: "দেখুন",
  },
};

export const accountErrors: typeof en.accountErrors = {
  invalid_credentials: "ইউজারনেম বা পাসওয়ার্ড ভুল।",
  incorrect_code: "কোডটি ভুল। সবচেয়ে নতুন ইমেইলটি দেখে আবার চেষ্টা করুন।",
  code_expired: "এই কোড আর কাজ করবে না। নতুন কোড নিন।",
  account_deactivated: "এই অ্যাকাউন্ট বন্ধ করে দেওয়া হয়েছে।",
  incorrect_password: "এটি আপনার এখনকার পাসওয়ার্ড নয়।",
  password_too_short: "অন্তত ৮ অক্ষর লিখুন।",
  password_too_common: "এই পাসওয়ার্ড সহজেই আন্দাজ করা যায়। অন্য একটি দিন।",
  password_entirely_numeric: "সংখ্যার সঙ্গে অক্ষরও দিন।",
};

import type * as en from "@/constants/i18n/en/assets";

export const assetTypes: typeof en.assetTypes = {
  tubewell: "নলকূপ",
  pump: "পাম্প",
  latrine: "শৌচাগার",
  drain: "নালা",
  streetlight: "সড়কবাতি",
  other: "অন্যান্য স্থাপনা",
};

export const asset: typeof en.asset = {
  title: "স্থাপনা",
  components: "যন্ত্রাংশ",
  componentHint: "সমস্যা জানাতে চাপুন",
  notChecked: "এখনো দেখা হয়নি",
  openIssues: "চলমান সমস্যা",
  noOpenIssues: "কোনো চলমান সমস্যা নেই",
  issuesUnavailable: "চলমান সমস্যাগুলো আনা যায়নি",
  location: "স্থাপনার জায়গা",
  reportIssue: "সমস্যা জানান",
  formatCondition: (condition) => `অবস্থা: ${condition}`,
  formatChecked: (date) => `শেষ দেখা ${date}`,
};

export const assetSearch: typeof en.assetSearch = {
  title: "স্থাপনা খুঁজুন",
  field: "নাম, কোড বা যন্ত্রাংশ",
  promptTitle: "সরকারি স্থাপনা খুঁজুন",
  promptMessage: "নলকূপ, পাম্প, শৌচাগার, নালা বা সড়কবাতি খুঁজে দেখুন।",
  scanInstead: "কিউআর কোড স্ক্যান করুন",
  noMatchTitle: "কোনো স্থাপনা পাওয়া যায়নি",
  noMatchMessage: "বানান দেখে নিন, অথবা কম শব্দে খুঁজুন।",
  savedAssetsOnly: "শুধু এই ফোনে রাখা স্থাপনাগুলোতে খোঁজা হচ্ছে।",
  formatMatchedComponent: (name) => `যন্ত্রাংশ: ${name}`,
};

export const scan: typeof en.scan = {
  subtitle: "কিউআর কোড দিয়ে স্থাপনা খুঁজুন",
  hint: "কিউআর কোডের দিকে ক্যামেরা ধরুন",
  torchOn: "টর্চ জ্বালান",
  torchOff: "টর্চ নেভান",
  askTitle: "স্থাপনার কিউআর কোড স্ক্যান করুন",
  askMessage: "নলকূপ, পাম্প বা শৌচাগারের লেবেল পড়তে নজর ক্যামেরা ব্যবহার করে।",
  allowCamera: "ক্যামেরার অনুমতি দিন",
  deniedTitle: "নজরের জন্য ক্যামেরা বন্ধ আছে",
  deniedMessage: "স্ক্যান করতে সেটিংসে ক্যামেরার অনুমতি দিন, অথবা লেবেলের কোডটি লিখুন।",
  cameraErrorTitle: "ক্যামেরা চালু করা যায়নি",
  cameraErrorMessage: "ক্যামেরা ব্যবহার করছে এমন অ্যাপ বন্ধ করুন, অথবা লেবেলের কোডটি লিখুন।",
  typeCode: "কোড লিখুন",
  codeField: "লেবেলের কোড",
  findAsset: "স্থাপনা বের করুন",
  lookingUp: "কোড খোঁজা হচ্ছে…",
  notRegisteredTitle: "কোডটি নিবন্ধিত নয়",
  notRegisteredMessage: "এই কোডের কোনো স্থাপনা নেই। লেবেলটি দেখে নিন, অথবা নাম দিয়ে খুঁজুন।",
  lookupErrorTitle: "কোডটি খোঁজা যায়নি",
  unresolvedMessage: "তবুও সমস্যা জানাতে পারেন। পাঠানোর সময় সেটি এই স্থাপনার সঙ্গে যুক্ত হবে।",
  reportWithCode: "এই কোড দিয়ে জানান",
  scanAgain: "আবার স্ক্যান করুন",
};

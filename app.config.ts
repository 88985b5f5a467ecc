import type { ExpoConfig } from "expo/config";

const {
  NOJOR_API_URL = "",
  NOJOR_APP_ID = "org.nojor.app",
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

const BRAND_COLOR = "#f6aa54";

const USAGE_DESCRIPTIONS = {
  en: {
    NSCameraUsageDescription:
      "Nojor uses the camera to photograph problems and work, and to scan QR codes.",
    NSPhotoLibraryUsageDescription: "Nojor attaches the photos you choose to your report.",
    NSLocationWhenInUseUsageDescription:
      "Nojor uses your location to show problems near you and to mark where a photo was taken.",
  },
  bn: {
    NSCameraUsageDescription:
      "সমস্যা ও কাজের ছবি তুলতে এবং কিউআর কোড স্ক্যান করতে নজর ক্যামেরা ব্যবহার করে।",
    NSPhotoLibraryUsageDescription: "আপনার বেছে নেওয়া ছবি নজর আপনার রিপোর্টে যুক্ত করে।",
    NSLocationWhenInUseUsageDescription:
      "কাছের সমস্যা দেখাতে এবং ছবি কোথায় তোলা হয়েছে তা চিহ্নিত করতে নজর আপনার অবস্থান ব্যবহার করে।",
  },
};

const cameraPermissions = {
  cameraPermission: USAGE_DESCRIPTIONS.en.NSCameraUsageDescription,
  microphonePermission: false,
};

// These plugins fail when the file of the platform being built is missing.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]
    : [];

const config: ExpoConfig = {
  name: "Nojor",
  slug: "nojor",
  scheme: "nojor",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: USAGE_DESCRIPTIONS.en, android: { app_name: "Nojor" } },
    bn: {
      ios: { ...USAGE_DESCRIPTIONS.bn, CFBundleDisplayName: "নজর" },
      android: { app_name: "নজর" },
    },
  },
  ios: {
    bundleIdentifier: NOJOR_APP_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: NOJOR_APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // A restored outbox would be sent a second time from another phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera needs it before Android 10.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    // Firebase's Swift packages need dynamic frameworks.
    ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#efe9d3",
        dark: { backgroundColor: "#1a1a16" },
      },
    ],
    ["expo-camera", { ...cameraPermissions, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        ...cameraPermissions,
        photosPermission: USAGE_DESCRIPTIONS.en.NSPhotoLibraryUsageDescription,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    ["expo-localization", { supportedLocales: ["en", "bn"] }],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    "expo-background-task",
    ...firebasePlugins,
  ],
  extra: {
    apiUrl: NOJOR_API_URL.replace(/\/+$/, ""),
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
  },
};

export default config;

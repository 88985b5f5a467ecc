// Crashlytics' iOS build phase fails without GoogleService-Info.plist, so it is linked only with one.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { "@react-native-firebase/crashlytics": { platforms: { ios: null } } },
};

import { Linking, Platform, Share } from "react-native";

import type { SystemActions } from "@/platform/system-actions";

export const nativeSystemActions: SystemActions = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async share({ message, url }) {
    // Android's share sheet ignores `url`.
    await Share.share(Platform.OS === "ios" ? { message, url } : { message: `${message}\n${url}` });
  },
};

import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";

const REPORT_LINK_PATTERN = /^nojor:\/\/reports\/([\w-]{1,64})\/?(?:[?#].*)?$/;

/** Opens `nojor://reports/<id>`, whether the link starts the app or arrives while it runs. */
export function ReportLinkListener() {
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url: string | null) {
      const reportId = url && REPORT_LINK_PATTERN.exec(url)?.[1];
      if (reportId) navigation.dispatch(StackActions.push("ReportDetail", { reportId }));
    }

    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener("url", ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);

  return null;
}

import { useNavigation } from "@react-navigation/native";

import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";
import { useUnfinishedReport } from "@/hooks/use-unfinished-report";
import { joinMetadata } from "@/utils/text";

export function UnfinishedReportNotice() {
  const navigation = useNavigation();
  const { categories, feed } = useStrings();
  const values = useUnfinishedReport();
  if (!values) return null;
  return (
    <Notice
      tone="amber"
      icon="file-edit-outline"
      title={feed.unfinishedTitle}
      message={joinMetadata(values.category && categories[values.category], feed.unfinishedMessage)}
      action={{ label: feed.continueReport, onPress: () => navigation.navigate("NewReport") }}
    />
  );
}

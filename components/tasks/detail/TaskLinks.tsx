import { useNavigation } from "@react-navigation/native";

import { SUBMISSION_THUMBNAIL_SIZE } from "@/components/fieldwork/SubmissionRows";
import { MenuRow } from "@/components/ui/MenuRow";
import { Row } from "@/components/ui/Row";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { CATEGORY_ICONS } from "@/constants/categories";
import { useStrings } from "@/hooks/use-strings";
import type { Task } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

/** The report or the asset that a task is about, unless `TaskLocation` already opens it. */
export function TaskLinks({ task: { report, asset, target } }: { task: Task }) {
  const navigation = useNavigation();
  const { categories, taskForm, tasks } = useStrings();
  return (
    <>
      {report && (
        <Row
          hasChevron
          leading={
            <Thumbnail
              source={report.thumbnailUrl}
              fallbackIcon={CATEGORY_ICONS[report.category]}
              size={SUBMISSION_THUMBNAIL_SIZE}
            />
          }
          title={joinMetadata(tasks.citizenReport, categories[report.category])}
          subtitle={report.description}
          onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
        />
      )}
      {asset && target?.kind !== "asset" && (
        <MenuRow
          icon="qrcode"
          title={asset.name}
          subtitle={taskForm.subjects.asset}
          onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
        />
      )}
    </>
  );
}

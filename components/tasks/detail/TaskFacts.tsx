import { useNavigation } from "@react-navigation/native";

import { SUBMISSION_THUMBNAIL_SIZE } from "@/components/fieldwork/SubmissionRows";
import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { MenuRow } from "@/components/ui/MenuRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { CATEGORY_ICONS } from "@/constants/categories";
import { useFormatter } from "@/hooks/use-formatter";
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

export function TaskFacts({ task }: { task: Task }) {
  const { survey, taskDetail } = useStrings();
  const { formatDate, formatPercent, selectTranslation } = useFormatter();
  const { surveyTemplate, packageProgressPct } = task;
  return (
    <Card>
      <KeyValueLine label={taskDetail.assignedTo} value={task.assigneeName} />
      <KeyValueLine label={taskDetail.assignedBy} value={task.createdByName} />
      <KeyValueLine label={taskDetail.dueDate} value={formatDate(task.dueDate)} />
      {surveyTemplate && (
        <KeyValueLine
          label={survey.title}
          value={selectTranslation(surveyTemplate.title, surveyTemplate.titleBn)}
        />
      )}
      {packageProgressPct !== null && (
        <>
          <KeyValueLine
            label={taskDetail.approvedProgress}
            value={formatPercent(packageProgressPct)}
          />
          <ProgressBar label={taskDetail.approvedProgress} percent={packageProgressPct} />
        </>
      )}
    </Card>
  );
}

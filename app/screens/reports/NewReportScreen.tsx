import { ReportForm } from "@/components/reports/form/ReportForm";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { ErrorState } from "@/components/ui/states";
import { useDraft } from "@/hooks/use-draft";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import {
  buildEditedValues,
  buildPrefilledValues,
  getDraftKey,
  reportDraftSchema,
} from "@/utils/report-form";

export function NewReportScreen({ navigation, route }: ScreenProps<"NewReport">) {
  const { newReport } = useStrings();
  const { editedItemId, ...prefill } = route.params ?? {};
  const editedItem = useOutboxItem("report", editedItemId);
  const { draft, isError, reopen } = useDraft({
    formKey: getDraftKey(prefill),
    schema: reportDraftSchema,
    getPhotoPaths: (values) => values.photoPaths,
    editedItemId,
  });

  function leaveForm(reportId: string) {
    if (editedItemId) navigation.goBack();
    else navigation.replace("ReportDetail", { reportId });
  }

  return (
    <Screen title={editedItemId ? newReport.editTitle : newReport.title}>
      {draft ? (
        <ReportForm
          draft={draft}
          initialValues={
            editedItem
              ? buildEditedValues(editedItem.payload, editedItem.localPhotoPaths)
              : buildPrefilledValues(prefill)
          }
          onSubmitted={leaveForm}
        />
      ) : (
        <ScrollContent>
          {isError ? <ErrorState error={null} onRetry={reopen} /> : <DetailSkeleton />}
        </ScrollContent>
      )}
    </Screen>
  );
}

import { ReportForm } from "@/components/reports/form/ReportForm";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";
import {
  buildEditedValues,
  buildPrefilledValues,
  getReportDraftOptions,
} from "@/utils/report-form";

export function NewReportScreen({ navigation, route }: ScreenProps<"NewReport">) {
  const { newReport } = useStrings();
  const { editedItemId, ...prefill } = route.params ?? {};
  const editedItem = useOutboxItem("report", editedItemId);

  function leaveForm(reportId: string) {
    if (editedItemId) navigation.goBack();
    else navigation.replace("ReportDetail", { reportId });
  }

  return (
    <Screen title={editedItemId ? newReport.editTitle : newReport.title}>
      <DraftView {...getReportDraftOptions(prefill)} editedItemId={editedItemId}>
        {(draft) => (
          <ReportForm
            draft={draft}
            initialValues={
              editedItem
                ? buildEditedValues(editedItem.payload, editedItem.localPhotoPaths)
                : buildPrefilledValues(prefill)
            }
            onSubmitted={leaveForm}
          />
        )}
      </DraftView>
    </Screen>
  );
}

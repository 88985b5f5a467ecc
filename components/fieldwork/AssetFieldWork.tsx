import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { SubmissionList } from "@/components/fieldwork/SubmissionList";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { Asset } from "@/hooks/queries/assets";
import { combinePagedQueries, getQueryPhase } from "@/hooks/queries/query-state";
import { useAssetSurveyResponses, useUpdates } from "@/hooks/queries/submissions";
import { useLocalSubmissions } from "@/hooks/use-local-submissions";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useSurveyOptions } from "@/hooks/use-survey-options";

function FillSurveyButton({ assetId }: { assetId: string }) {
  const navigation = useNavigation();
  const { survey } = useStrings();
  const { options = [] } = useSurveyOptions();
  const [isOpen, setIsOpen] = useState(false);
  if (options.length === 0) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="clipboard-text-outline"
        label={survey.fill}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={survey.fill}
        options={options}
        value={null}
        onSelect={(templateId) => navigation.navigate("SurveyFill", { assetId, templateId })}
      />
    </>
  );
}

/** The staff's section of Asset Detail: past updates and surveys, and ways to add more. */
export function AssetFieldWork({ asset: { id: assetId, name } }: { asset: Asset }) {
  const navigation = useNavigation();
  const { submissions, taskForm } = useStrings();
  const { canSubmit, canAssign } = useStaffAccess();
  const updates = useUpdates({ assetId });
  const responses = useAssetSurveyResponses(assetId);
  const localItems = useLocalSubmissions(updates.dataUpdatedAt)
    .map(({ item }) => item)
    .filter((item) => item.payload.subject.asset?.id === assetId);
  const phase = getQueryPhase(updates);

  return (
    <Section title={submissions.pastUpdates}>
      <SubmissionList
        title={submissions.pastUpdates}
        query={updates.data && combinePagedQueries(updates, responses)}
        localItems={localItems}
        submissions={[...(updates.data ?? []), ...(responses.data ?? [])]}
        emptyMessage={phase === "ready" ? submissions.noUpdates : undefined}
      />
      {phase === "loading" && <RowsSkeleton rowCount={1} />}
      {phase === "error" && <ErrorNotice error={updates.error} />}
      {canSubmit && <FillSurveyButton assetId={assetId} />}
      {canAssign && (
        <Button
          variant="secondary"
          icon="account-arrow-right"
          label={taskForm.title}
          onPress={() => navigation.navigate("TaskCreate", { asset: { id: assetId, name } })}
        />
      )}
    </Section>
  );
}

import { useEffect, useEffectEvent, useState } from "react";
import { useWatch, type FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SubjectHeading } from "@/components/fieldwork/SubjectHeading";
import { SubmitFooter } from "@/components/fieldwork/SubmitFooter";
import { Question } from "@/components/fieldwork/survey/Question";
import { SurveyProgress } from "@/components/fieldwork/survey/SurveyProgress";
import { Notice } from "@/components/ui/Notice";
import { RestoredDraftNotice } from "@/components/ui/RestoredDraftNotice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SPACING } from "@/constants/theme";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useTrackedLocation } from "@/hooks/use-tracked-location";
import { useValidatedForm } from "@/hooks/use-validated-form";
import type { Draft } from "@/services/drafts";
import type { OutboxItem } from "@/services/outbox/item";
import type { WorkSubject } from "@/types/fieldwork";
import {
  buildSurveyPayload,
  createSurveySchema,
  isAnswered,
  listPhotoPaths,
  type SurveyValues,
} from "@/utils/survey-form";
import { joinMetadata } from "@/utils/text";

export interface SurveyFormProps {
  draft: Draft<SurveyValues>;
  subject: WorkSubject;
  /** The values when there is no draft to restore. */
  initialValues: SurveyValues;
  editedItem?: OutboxItem<"survey_response">;
  onSubmitted: () => void;
}

export function SurveyForm({
  draft,
  subject,
  initialValues,
  editedItem,
  onSubmitted,
}: SurveyFormProps) {
  const strings = useStrings();
  const { survey } = strings;
  const formatter = useFormatter();
  const { scrollRef, recordOffset, scrollToFirst } = useFieldScroll();
  const [locatingKeys, setLocatingKeys] = useState<Record<string, boolean>>({});
  // A draft with no answer must not hold the user on an older version of the template.
  const hasAnswers = Object.values(draft.restoredValues?.answers ?? {}).some(isAnswered);
  const restoredValues = hasAnswers ? draft.restoredValues : null;
  const { control, formState, getValues, handleSubmit, setError, subscribe } = useValidatedForm(
    createSurveySchema(strings, formatter),
    {
      defaultValues: restoredValues ?? initialValues,
      mode: "onTouched",
      shouldFocusError: false,
    },
  );
  const template = useWatch({ control, name: "template" });
  const { hasStorageError, submitDraft } = useDraftAutosave(draft, subscribe);
  // Asks for the permission before the first photo needs its stamp.
  useTrackedLocation(false);

  const showRefusedAnswers = useEffectEvent(() => {
    for (const path of Object.keys(editedItem?.lastErrorFields ?? {})) {
      const [root, key] = path.split(".");
      if (root === "answers" && key) setError(`answers.${key}`, { message: survey.refusedAnswer });
    }
  });
  useEffect(() => showRefusedAnswers(), []);

  function submitSurvey(values: SurveyValues) {
    const capturedAt = editedItem?.payload.body.capturedAt ?? new Date().toISOString();
    const payload = buildSurveyPayload(subject, values, capturedAt);
    const localPhotoPaths = listPhotoPaths(values);
    return submitDraft({ kind: "survey_response", payload, localPhotoPaths }, onSubmitted);
  }

  function showFirstError({ answers = {} }: FieldErrors<SurveyValues>) {
    scrollToFirst(Object.keys(answers));
  }

  const title = formatter.selectTranslation(template.title, template.titleBn);
  const detail = joinMetadata(subject.title !== template.title && subject.title, subject.detail);
  const footer = (
    <SubmitFooter
      label={survey.submit}
      hasStorageError={hasStorageError}
      isSubmitting={formState.isSubmitting}
      isLocating={Object.values(locatingKeys).includes(true)}
      onSubmit={() => void handleSubmit(submitSurvey, showFirstError)()}
    />
  );

  return (
    <>
      <SurveyProgress control={control} />
      <ScrollContent scrollRef={scrollRef} footer={footer}>
        <SubjectHeading subject={{ ...subject, title, detail }} />
        {restoredValues && <RestoredDraftNotice />}
        {subject.returned && !restoredValues && !editedItem && (
          <Notice tone="blue" icon="file-restore-outline" title={survey.answersKept} />
        )}
        {template.fields.map((field) => (
          <View
            key={field.key}
            style={styles.question}
            onLayout={(event) => recordOffset(field.key, event)}
          >
            <Question
              field={field}
              control={control}
              draftId={draft.id}
              saveDraft={() => draft.save(getValues())}
              target={subject.target}
              onLocatingChange={(isLocating) =>
                setLocatingKeys((keys) => ({ ...keys, [field.key]: isLocating }))
              }
            />
          </View>
        ))}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({ question: { paddingTop: SPACING.sm } });

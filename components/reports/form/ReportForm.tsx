import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { CategoryField } from "@/components/reports/form/CategoryField";
import { PhotosField } from "@/components/reports/form/PhotosField";
import { PinField } from "@/components/reports/form/PinField";
import {
  PossibleDuplicates,
  PossibleDuplicatesNotice,
} from "@/components/reports/form/PossibleDuplicates";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { RestoredDraftNotice } from "@/components/ui/RestoredDraftNotice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { CATEGORY_ICONS } from "@/constants/categories";
import { MAX_DESCRIPTION_LENGTH, MAX_REPORT_PHOTO_COUNT } from "@/constants/limits";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import type { Draft } from "@/services/drafts";
import {
  buildReportPayload,
  createReportSchema,
  hasUserContent,
  type ReportFormValues,
  type ValidReportValues,
} from "@/utils/report-form";

interface ReportFormProps {
  draft: Draft<ReportFormValues>;
  /** The values when there is no draft to restore. */
  initialValues: ReportFormValues;
  onSubmitted: (reportId: string) => void;
}

export function ReportForm({ draft, initialValues, onSubmitted }: ReportFormProps) {
  const strings = useStrings();
  const { newReport } = strings;
  const { scrollRef, recordOffset, scrollToFirst } = useFieldScroll();
  // An empty draft holds only a pin from an earlier visit, which may be somewhere else.
  const hasContent = draft.restoredValues !== null && hasUserContent(draft.restoredValues);
  const restoredValues = hasContent || draft.wasInterrupted ? draft.restoredValues : null;

  const { control, formState, getValues, handleSubmit, setValue, subscribe } = useValidatedForm(
    createReportSchema(strings),
    {
      defaultValues: restoredValues ?? initialValues,
      shouldFocusError: false,
    },
  );
  const { errors, isSubmitted, isSubmitting } = formState;
  const [category, photoPaths, pin, linkedAsset, previousReportId] = useWatch({
    control,
    name: ["category", "photoPaths", "pin", "linkedAsset", "previousReportId"],
  });
  const changeOptions = { shouldValidate: isSubmitted };
  const { hasStorageError, submitDraft } = useDraftAutosave(draft, subscribe);
  const photoCapture = usePhotoCapture({
    target: draft.id,
    saveDraft: () => draft.save(getValues()),
    onCapture(photos) {
      const paths = [...getValues("photoPaths"), ...photos.map((photo) => photo.path)];
      setValue("photoPaths", paths.slice(0, MAX_REPORT_PHOTO_COUNT), changeOptions);
    },
  });

  function submitReport(values: ValidReportValues) {
    const payload = buildReportPayload(values);
    return submitDraft(
      { kind: "report", payload, localPhotoPaths: values.photoPaths },
      onSubmitted,
    );
  }

  const footer = (
    <>
      {pin && category && (
        <PossibleDuplicatesNotice
          pin={pin}
          category={category}
          onShow={() => scrollToFirst(["duplicates"])}
        />
      )}
      {hasStorageError && (
        <Notice tone="red" icon="alert-circle" title={strings.errors.storage_full} />
      )}
      <Button
        icon="send"
        label={newReport.submit}
        // The report would otherwise leave without a photo that is still being compressed.
        isLoading={isSubmitting || photoCapture.isCapturing}
        onPress={() =>
          void handleSubmit(submitReport, (invalid) => scrollToFirst(Object.keys(invalid)))()
        }
      />
    </>
  );

  return (
    <ScrollContent scrollRef={scrollRef} footer={footer}>
      {restoredValues && <RestoredDraftNotice />}
      {linkedAsset && (
        <Notice
          tone="teal"
          icon="qrcode"
          title={linkedAsset.label || newReport.scannedAsset}
          message={newReport.aboutAsset}
          action={{ label: newReport.remove, onPress: () => setValue("linkedAsset", null) }}
        />
      )}
      {previousReportId && (
        <Notice
          tone="amber"
          icon="history"
          title={newReport.previousReport}
          message={newReport.previousReportMessage}
        />
      )}
      <View onLayout={(event) => recordOffset("category", event)}>
        <CategoryField
          value={category}
          onChange={(value) => setValue("category", value, changeOptions)}
          error={errors.category?.message}
        />
      </View>
      <View onLayout={(event) => recordOffset("photoPaths", event)}>
        <PhotosField
          photoCapture={photoCapture}
          value={photoPaths}
          onChange={(value) => setValue("photoPaths", value, changeOptions)}
          error={errors.photoPaths?.message}
        />
      </View>
      <View onLayout={(event) => recordOffset("description", event)}>
        <FormTextField
          multiline
          control={control}
          name="description"
          label={newReport.description}
          placeholder={newReport.descriptionPlaceholder}
          maxCharacters={MAX_DESCRIPTION_LENGTH}
        />
      </View>
      <View onLayout={(event) => recordOffset("pin", event)}>
        <PinField
          icon={category ? CATEGORY_ICONS[category] : "alert"}
          value={pin}
          onChange={(value) => setValue("pin", value, changeOptions)}
          error={errors.pin?.message}
        />
      </View>
      {pin && category && (
        <PossibleDuplicates
          pin={pin}
          category={category}
          onLayout={(event) => recordOffset("duplicates", event)}
        />
      )}
      <Text variant="caption" color="textMuted">
        {newReport.publicHint}
      </Text>
    </ScrollContent>
  );
}

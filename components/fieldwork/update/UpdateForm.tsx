import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { PermissionNotice } from "@/components/fieldwork/notices";
import { SubjectHeading } from "@/components/fieldwork/SubjectHeading";
import { SubmitFooter } from "@/components/fieldwork/SubmitFooter";
import { ConditionField } from "@/components/fieldwork/update/ConditionField";
import { PhotoField } from "@/components/fieldwork/update/PhotoField";
import { ProgressField } from "@/components/fieldwork/update/ProgressField";
import { FormTextField } from "@/components/ui/FormTextField";
import { RestoredDraftNotice } from "@/components/ui/RestoredDraftNotice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { useStampedCapture } from "@/hooks/use-stamped-capture";
import { useStrings } from "@/hooks/use-strings";
import { useTrackedLocation } from "@/hooks/use-tracked-location";
import { useValidatedForm } from "@/hooks/use-validated-form";
import type { Draft } from "@/services/drafts";
import { isFixFresh } from "@/services/location";
import type { WorkSubject } from "@/types/fieldwork";
import { toFix } from "@/utils/capture-stamps";
import {
  buildUpdatePayload,
  createUpdateSchema,
  type UpdateValues,
  type ValidUpdateValues,
} from "@/utils/update-form";

interface UpdateFormProps {
  draft: Draft<UpdateValues>;
  subject: WorkSubject;
  /** The values when there is no draft to restore. */
  initialValues: UpdateValues;
  onSubmitted: () => void;
}

export function UpdateForm({ draft, subject, initialValues, onSubmitted }: UpdateFormProps) {
  const strings = useStrings();
  const { common, fieldUpdate } = strings;
  const { scrollRef, recordOffset, scrollToFirst } = useFieldScroll();
  const { restoredValues } = draft;
  const { control, formState, getValues, handleSubmit, setValue, subscribe } = useValidatedForm(
    createUpdateSchema(strings),
    {
      defaultValues: restoredValues ?? initialValues,
      shouldFocusError: false,
    },
  );
  const { errors, isSubmitting } = formState;
  const [photo, progressPct] = useWatch({ control, name: ["photo", "progressPct"] });
  const { hasStorageError, submitDraft } = useDraftAutosave(draft, subscribe);
  const location = useTrackedLocation(!photo?.fix);
  const getCurrentFix = () =>
    location.fix && isFixFresh(location.fix) ? toFix(location.fix) : null;
  const camera = useStampedCapture({
    target: draft.id,
    recoveryFix: restoredValues?.cameraOpeningFix,
    onChange: (value) => setValue("photo", value, { shouldValidate: value.fix !== null }),
    saveDraft() {
      setValue("cameraOpeningFix", getCurrentFix());
      return draft.save(getValues());
    },
  });

  function submitUpdate(values: ValidUpdateValues) {
    const payload = buildUpdatePayload(subject, values);
    const localPhotoPaths = [values.photo.path];
    return submitDraft({ kind: "field_update", payload, localPhotoPaths }, onSubmitted);
  }

  const footer = (
    <SubmitFooter
      label={fieldUpdate.submit}
      hasStorageError={hasStorageError}
      isSubmitting={isSubmitting || camera.isCapturing}
      isLocating={camera.isStamping}
      onSubmit={() =>
        void handleSubmit(submitUpdate, (invalid) => scrollToFirst(Object.keys(invalid)))()
      }
    />
  );

  return (
    <ScrollContent scrollRef={scrollRef} footer={footer}>
      <SubjectHeading subject={subject} />
      {Boolean(restoredValues?.photo ?? restoredValues?.note) && <RestoredDraftNotice />}
      {location.isDenied && !photo?.fix && <PermissionNotice permission="location" />}
      <View onLayout={(event) => recordOffset("photo", event)}>
        <PhotoField
          camera={camera}
          photo={photo}
          target={subject.target}
          currentFix={getCurrentFix()}
          error={errors.photo?.message}
        />
      </View>
      {subject.asset && <ConditionField asset={subject.asset} control={control} />}
      <ProgressField
        subject={subject}
        value={progressPct}
        onChange={(value) => setValue("progressPct", value)}
      />
      <View onLayout={(event) => recordOffset("note", event)}>
        <FormTextField
          multiline
          control={control}
          name="note"
          label={fieldUpdate.note}
          hint={common.optional}
          placeholder={fieldUpdate.notePlaceholder}
        />
      </View>
    </ScrollContent>
  );
}

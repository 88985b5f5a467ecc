import { useState } from "react";

import { LocationCheck } from "@/components/fieldwork/LocationCheck";
import { PermissionNotice } from "@/components/fieldwork/notices";
import type { QuestionProps } from "@/components/fieldwork/survey/question-props";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { useFormatFix } from "@/hooks/use-format-fix";
import { usePermission } from "@/hooks/use-permission";
import { useStrings } from "@/hooks/use-strings";
import { getFreshFix, locationPermission } from "@/services/location";
import { toFix } from "@/utils/capture-stamps";
import { isFixAnswer } from "@/utils/survey-form";

export function GpsQuestion({ labels, value, onChange, target, onLocatingChange }: QuestionProps) {
  const { survey } = useStrings();
  const formatFix = useFormatFix();
  const permission = usePermission(locationPermission);
  const [status, setStatus] = useState<"idle" | "locating" | "unavailable">("idle");
  const fix = isFixAnswer(value) ? value : null;

  async function recordPosition() {
    if ((await permission.request()) !== "granted") return;
    setStatus("locating");
    onLocatingChange(true);
    const freshFix = await getFreshFix();
    if (freshFix) onChange(toFix(freshFix));
    setStatus(freshFix ? "idle" : "unavailable");
    onLocatingChange(false);
  }

  return (
    <Field {...labels} error={status === "unavailable" ? survey.noFix : labels.error}>
      {fix && <Row leading={<IconTile icon="crosshairs-gps" size={32} />} title={formatFix(fix)} />}
      {fix && <LocationCheck fix={fix} target={target} />}
      {(permission.state === "denied" || permission.state === "blocked") && (
        <PermissionNotice permission="location" />
      )}
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={fix ? survey.recordAgain : survey.recordPosition}
        isLoading={status === "locating"}
        onPress={() => void recordPosition()}
      />
    </Field>
  );
}

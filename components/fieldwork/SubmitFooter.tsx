import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useStrings } from "@/hooks/use-strings";

interface SubmitFooterProps {
  label: string;
  hasStorageError: boolean;
  isSubmitting: boolean;
  /** A stamp is on its way, and would be lost by submitting now. */
  isLocating: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({
  label,
  hasStorageError,
  isSubmitting,
  isLocating,
  onSubmit,
}: SubmitFooterProps) {
  const { errors, submissions } = useStrings();
  return (
    <>
      {hasStorageError && <Notice tone="red" icon="alert-circle" title={errors.storage_full} />}
      <Button
        icon="send"
        label={isLocating ? submissions.locating : label}
        isLoading={isSubmitting || isLocating}
        onPress={onSubmit}
      />
    </>
  );
}

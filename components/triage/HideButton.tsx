import { useState, type ComponentProps } from "react";

import { HideSheet } from "@/components/triage/HideSheet";
import { Button } from "@/components/ui/Button";

interface HideButtonProps extends Omit<ComponentProps<typeof Button>, "onPress"> {
  reportId: string;
}

export function HideButton({ reportId, ...buttonProps }: HideButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="eye-off-outline" {...buttonProps} onPress={() => setIsOpen(true)} />
      <HideSheet reportId={reportId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

import { Notice } from "@/components/ui/Notice";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";

export function ReturnNotice({ comment }: { comment: string }) {
  const { submissions } = useStrings();
  return <Notice tone="red" icon="undo" title={comment} message={submissions.returnedTitle} />;
}

export function LocatingNotice() {
  const { submissions } = useStrings();
  return <Notice tone="blue" icon="crosshairs-gps" title={submissions.locating} />;
}

export function PermissionNotice({ permission }: { permission: "camera" | "location" }) {
  const { states, submissions } = useStrings();
  const { system } = useAdapters();
  return (
    <Notice
      tone="red"
      icon={permission === "camera" ? "camera-off" : "map-marker-off"}
      title={submissions[`${permission}DeniedTitle`]}
      message={submissions[`${permission}DeniedMessage`]}
      action={{ label: states.openSettings, onPress: () => void system.openSettings() }}
    />
  );
}

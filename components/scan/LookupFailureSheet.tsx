import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { useCanWrite } from "@/hooks/use-can-write";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { hasErrorStatus } from "@/services/api/api-error";

interface LookupFailureSheetProps {
  code: string;
  error: Error;
  onRetry: () => void;
  onClose: () => void;
}

/** Only the API's 404 means that a code is not registered; any other failure leaves it unknown. */
export function LookupFailureSheet({ code, error, onRetry, onClose }: LookupFailureSheetProps) {
  const navigation = useNavigation();
  const { assetSearch, common, scan, states } = useStrings();
  const isOnline = useIsOnline();
  const canReport = useCanWrite();

  if (hasErrorStatus(error, 404)) {
    return (
      <Sheet isOpen title={scan.notRegisteredTitle} onClose={onClose}>
        <Notice
          tone="amber"
          icon="qrcode-remove"
          title={code}
          message={scan.notRegisteredMessage}
        />
        <Button icon="qrcode-scan" label={scan.scanAgain} onPress={onClose} />
        <Button
          variant="secondary"
          icon="magnify"
          label={assetSearch.title}
          onPress={() => navigation.navigate("AssetSearch")}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={isOnline ? scan.lookupErrorTitle : states.offlineTitle} onClose={onClose}>
      <Notice
        icon="cloud-off-outline"
        title={code}
        message={canReport ? scan.unresolvedMessage : undefined}
      />
      {canReport && (
        <Button
          icon="plus"
          label={scan.reportWithCode}
          onPress={() => navigation.navigate("NewReport", { assetCode: code })}
        />
      )}
      <Button variant="secondary" icon="refresh" label={common.retry} onPress={onRetry} />
    </Sheet>
  );
}

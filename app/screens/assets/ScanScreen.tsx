import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { CameraArea } from "@/components/scan/CameraArea";
import { CodeEntryForm } from "@/components/scan/CodeEntryForm";
import { LookupFailureSheet } from "@/components/scan/LookupFailureSheet";
import { Button } from "@/components/ui/Button";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { IconButton } from "@/components/ui/IconButton";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Sheet } from "@/components/ui/Sheet";
import { useCodeScan } from "@/hooks/use-code-scan";
import { useStrings } from "@/hooks/use-strings";

export function ScanScreen() {
  const navigation = useNavigation();
  const { assetSearch, scan, tabs } = useStrings();
  const { submitCode, reset, isLookingUp, failure } = useCodeScan();
  const [isTyping, setIsTyping] = useState(false);
  // Kept so that a mistyped code can be corrected without typing it all again.
  const [typedCode, setTypedCode] = useState("");

  function submitTypedCode(code: string) {
    setIsTyping(false);
    setTypedCode(code);
    submitCode(code);
  }

  return (
    <ScrollScreen>
      <HeaderCard
        title={tabs.Scan}
        subtitle={scan.subtitle}
        actions={
          <IconButton
            icon="magnify"
            label={assetSearch.title}
            onPress={() => navigation.navigate("AssetSearch")}
          />
        }
      />
      <CameraArea onScan={(content) => !isTyping && submitCode(content)} />
      <Button
        variant="secondary"
        icon="keyboard-outline"
        label={isLookingUp ? scan.lookingUp : scan.typeCode}
        isLoading={isLookingUp}
        onPress={() => setIsTyping(true)}
      />
      <Sheet isOpen={isTyping} title={scan.typeCode} onClose={() => setIsTyping(false)}>
        <CodeEntryForm initialCode={typedCode} onSubmit={submitTypedCode} />
      </Sheet>
      {failure && (
        <LookupFailureSheet
          {...failure}
          onClose={reset}
          onRetry={() => {
            reset();
            submitCode(failure.code);
          }}
        />
      )}
    </ScrollScreen>
  );
}

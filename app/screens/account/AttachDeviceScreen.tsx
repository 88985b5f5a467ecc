import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { useAttachDeviceRecords } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

export function AttachDeviceScreen({ navigation, route }: ScreenProps<"AttachDevice">) {
  const { attach } = useStrings().account;
  const { reportCount, followCount } = route.params;
  const mutation = useAttachDeviceRecords();

  function handleAttached() {
    showToast("success", attach.done);
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={attach.title}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={attach.confirm}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(undefined, { onSuccess: handleAttached })}
          />
          <Button variant="text" label={attach.decline} onPress={navigation.goBack} />
        </>
      }
    >
      <Text role="heading" variant="title">
        {attach.question}
      </Text>
      <Text color="textMuted">{attach.benefit}</Text>
      <RowGroup>
        {reportCount > 0 && (
          <Row
            leading={<IconTile icon="send" tone="blue" size={36} />}
            title={attach.formatReportCount(reportCount)}
          />
        )}
        {followCount > 0 && (
          <Row
            leading={<IconTile icon="bookmark" tone="violet" size={36} />}
            title={attach.formatFollowCount(followCount)}
          />
        )}
      </RowGroup>
      <Text variant="label" color="textMuted">
        {attach.sharedPhone}
      </Text>
    </ScrollScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import type { OutboxItem } from "@/services/outbox/item";

import { FailedItemActions } from "./FailedItemActions";
import { presentOutboxItem } from "./outbox-presenters";
import { OutboxItemStatus } from "./OutboxItemStatus";

const THUMBNAIL_SIZE = 56;

export const OutboxRow = memo(function OutboxRow({ item }: { item: OutboxItem }) {
  const navigation = useNavigation();
  const { photoFiles } = useAdapters();
  const { title, detail, icon, openAction } = presentOutboxItem(item, useStrings());
  const [photoPath] = item.localPhotoPaths;

  return (
    <>
      <Row
        title={title}
        leading={
          <Thumbnail
            source={photoPath && photoFiles.getUri(photoPath)}
            fallbackIcon={icon}
            size={THUMBNAIL_SIZE}
          />
        }
        trailing={<StatusChip status={item.state} />}
        onPress={openAction && (() => navigation.dispatch(openAction))}
      >
        <View style={styles.details}>
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
          <OutboxItemStatus item={item} />
        </View>
      </Row>
      {item.state === "failed" && (
        // The list recycles rows, so the key keeps an open confirmation with its item.
        <View key={item.id} style={styles.actions}>
          <FailedItemActions item={item} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, marginTop: -SPACING.xs },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

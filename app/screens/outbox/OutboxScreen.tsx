import { CorruptItemsNotice } from "@/components/outbox/CorruptItemsNotice";
import { OutboxRow } from "@/components/outbox/OutboxRow";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useServices } from "@/context/AppProvider";
import { useIsOnline } from "@/hooks/use-is-online";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useOutboxItems } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { syncNow } from "@/services/lifecycle";
import type { OutboxItem } from "@/services/outbox/item";

export function OutboxScreen() {
  const { outbox, states, tabs } = useStrings();
  const services = useServices();
  const isOnline = useIsOnline();
  const openTab = useOpenTab();
  const items = useOutboxItems();

  const failedItems = items.filter(({ state }) => state === "failed");
  const waitingItems = items.filter(({ state }) => state === "queued" || state === "uploading");
  const sentItems = items.filter(({ state }) => state === "done").reverse();

  function getSection({ state }: OutboxItem) {
    if (state === "failed") return { title: outbox.failedSection, detail: failedItems.length };
    if (state === "done") return { title: outbox.sentSection, detail: outbox.sentPeriod };
    return { title: outbox.waitingSection, detail: waitingItems.length };
  }

  return (
    <Screen>
      <PagedList
        items={[...failedItems, ...waitingItems, ...sentItems]}
        getKey={(item) => item.id}
        getSection={getSection}
        renderItem={(item) => <OutboxRow item={item} />}
        header={
          <>
            <HeaderCard
              title={tabs.Outbox}
              subtitle={outbox.subtitle}
              actions={
                waitingItems.length > 0 && (
                  <IconButton
                    icon="sync"
                    label={outbox.sendNow}
                    onPress={() => void syncNow(services)}
                  />
                )
              }
            />
            {!isOnline && (
              <Notice
                icon="cloud-off-outline"
                title={states.offlineTitle}
                message={outbox.offlineMessage}
              />
            )}
            <CorruptItemsNotice />
          </>
        }
        empty={{
          icon: "cloud-check-outline",
          title: outbox.emptyTitle,
          message: outbox.emptyMessage,
          action: { label: outbox.emptyAction, onPress: () => openTab("Map") },
        }}
      />
    </Screen>
  );
}

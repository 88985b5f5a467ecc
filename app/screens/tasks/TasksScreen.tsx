import { useNavigation, useRoute } from "@react-navigation/native";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { UnsentNotice } from "@/components/outbox/UnsentNotice";
import { TaskFilterBar } from "@/components/tasks/TaskFilterBar";
import { TaskRow } from "@/components/tasks/TaskRow";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { StateViewProps } from "@/components/ui/StateView";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useDraftTaskIds } from "@/hooks/use-draft-task-ids";
import { useFormatCount } from "@/hooks/use-format-count";
import { useLocation } from "@/hooks/use-location";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useTaskList } from "@/hooks/use-task-list";
import type { TaskFilters, TaskSummary } from "@/types/fieldwork";
import type { ScreenProps } from "@/types/navigation";
import { joinMetadata } from "@/utils/text";

export function TasksScreen() {
  const navigation = useNavigation<ScreenProps<"Tasks">["navigation"]>();
  const { params } = useRoute<ScreenProps<"Tasks">["route"]>();
  const { statuses, tabs, taskForm, tasks: strings } = useStrings();
  const { formatCount } = useFormatCount();
  const { isSupervisor, canSubmit, canAssign } = useStaffAccess();
  const openTab = useOpenTab();
  const { fix } = useLocation();
  const draftTaskIds = useDraftTaskIds();
  // An auditor is never assigned a task.
  const filters: TaskFilters = params ?? { scope: canSubmit ? "mine" : "all" };
  const isMine = filters.scope === "mine";
  const { query, tasks, counts } = useTaskList(filters);

  const subtitle =
    counts &&
    joinMetadata(
      strings.formatToDoCount(formatCount(counts.returned + counts.open)),
      counts.overdue > 0 && strings.formatOverdueCount(formatCount(counts.overdue)),
    );

  function getSection({ status }: TaskSummary) {
    const isCounted =
      filters.filter !== "overdue" && status !== "approved" && status !== "cancelled";
    return {
      title: statuses[status],
      detail: counts && isCounted ? formatCount(counts[status]) : undefined,
    };
  }

  // The new task is usually someone else's, and must be in the list on the way back.
  function openTaskCreate() {
    navigation.setParams({ scope: "all", filter: undefined });
    navigation.navigate("TaskCreate");
  }

  const emptyAction = isSupervisor
    ? { label: strings.showAll, onPress: () => navigation.setParams({ scope: "all" }) }
    : { label: strings.scanAsset, onPress: () => openTab("Scan") };
  const empty: Omit<StateViewProps, "icon"> = isMine
    ? { title: strings.emptyTitle, message: strings.emptyMessage, action: emptyAction }
    : { title: strings.emptyAgencyTitle, message: strings.emptyAgencyMessage };

  // On a small phone, the button would cover Retry or Clear filters.
  const hasNoMatch = filters.filter !== undefined && tasks?.length === 0;
  const hasCreateButton = canAssign && !hasNoMatch && getQueryPhase(query) !== "error";

  return (
    <Screen>
      <PagedList
        query={query}
        items={tasks}
        getKey={(task) => task.id}
        getSection={getSection}
        renderItem={(task) => (
          <TaskRow
            task={task}
            origin={isMine ? fix : null}
            showsAssignee={!isMine}
            hasDraft={draftTaskIds.includes(task.id)}
          />
        )}
        header={
          <>
            <HeaderCard title={tabs.Tasks} subtitle={subtitle} actions={<NotificationBell />} />
            <TaskFilterBar
              filters={filters}
              onChange={(value) => navigation.setParams(value)}
              canChangeScope={canAssign}
            />
            <UnsentNotice />
          </>
        }
        empty={{ icon: "clipboard-check-outline", ...empty }}
        onClearFilters={filters.filter && (() => navigation.setParams({ filter: undefined }))}
        skeleton={<RowsSkeleton leadingSize={0} />}
        offlineMessage={isMine ? strings.offlineMessage : undefined}
        hasFloatingButton={hasCreateButton}
      />
      {hasCreateButton && <FloatingButton label={taskForm.title} onPress={openTaskCreate} />}
    </Screen>
  );
}

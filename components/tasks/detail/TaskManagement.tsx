import { useState } from "react";

import { AssigneeField } from "@/components/tasks/AssigneeField";
import { DueDateField } from "@/components/tasks/DueDateField";
import type { NamedRecord } from "@/components/tasks/RecordField";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/Toast";
import { useChangeTask } from "@/hooks/queries/tasks";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { Task } from "@/types/fieldwork";

type SheetName = "assignee" | "dueDate" | "cancel";

/** A supervisor's changes to an active task. They need a connection. */
export function TaskManagement({ task }: { task: Task }) {
  const { common, taskDetail } = useStrings();
  const mutation = useChangeTask(task.id);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [assignee, setAssignee] = useState<NamedRecord | null>(null);
  const [dueDate, setDueDate] = useState(task.dueDate);

  function showSheet(name: SheetName) {
    mutation.reset();
    setAssignee({ id: task.assigneeId, name: task.assigneeName });
    setDueDate(task.dueDate);
    setOpenSheet(name);
  }

  function getSheetProps(name: SheetName, change: Schemas["PatchedTaskChangeRequest"]) {
    const onSuccess = () => {
      setOpenSheet(null);
      showToast("success", taskDetail.changed);
    };
    return {
      isOpen: openSheet === name,
      isSubmitting: mutation.isPending,
      error: mutation.error,
      confirmLabel: common.save,
      onClose: () => setOpenSheet(null),
      onConfirm: () => mutation.mutate(change, { onSuccess }),
    };
  }

  return (
    <Section title={taskDetail.manage}>
      <RowGroup>
        <MenuRow
          icon="account-switch"
          title={taskDetail.reassign}
          onPress={() => showSheet("assignee")}
        />
        <MenuRow
          icon="calendar-edit"
          title={taskDetail.changeDueDate}
          onPress={() => showSheet("dueDate")}
        />
        <MenuRow
          icon="cancel"
          tone="red"
          title={taskDetail.cancel}
          onPress={() => showSheet("cancel")}
        />
      </RowGroup>
      <ConfirmSheet
        title={taskDetail.reassign}
        {...getSheetProps("assignee", { assigneeId: assignee?.id })}
      >
        <AssigneeField value={assignee} onChange={setAssignee} />
      </ConfirmSheet>
      <ConfirmSheet title={taskDetail.changeDueDate} {...getSheetProps("dueDate", { dueDate })}>
        <DueDateField value={dueDate} onChange={setDueDate} />
      </ConfirmSheet>
      <ConfirmSheet
        {...getSheetProps("cancel", { status: "cancelled" })}
        isDestructive
        title={taskDetail.cancelTitle}
        message={taskDetail.cancelMessage}
        confirmLabel={taskDetail.cancel}
        cancelLabel={taskDetail.keep}
      />
    </Section>
  );
}

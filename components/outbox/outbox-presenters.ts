import { CommonActions, type NavigationAction } from "@react-navigation/native";

import { CATEGORY_ICONS } from "@/constants/categories";
import type { Strings } from "@/constants/i18n";
import type { IconName } from "@/constants/icons";
import type { OutboxItem } from "@/services/outbox/item";
import type { OutboxKindName } from "@/services/outbox/kinds";
import type { WorkSubject } from "@/types/fieldwork";
import type { RootParamList } from "@/types/navigation";

interface OutboxPresentation {
  title: string;
  detail: string;
  /** Shown when the item has no photo. */
  icon: IconName;
  /** Opens the record, sent or not. */
  openAction?: NavigationAction;
  /** Opens the form of a failed item. */
  editAction: NavigationAction;
}

function createNavigateAction<Name extends keyof RootParamList>(
  name: Name,
  params: RootParamList[Name],
) {
  return CommonActions.navigate(name, params);
}

function createSubjectAction({ taskId, asset }: WorkSubject) {
  if (taskId) return createNavigateAction("TaskDetail", { taskId });
  return asset ? createNavigateAction("AssetDetail", { assetId: asset.id }) : undefined;
}

const PRESENTERS: {
  [Kind in OutboxKindName]: (item: OutboxItem<Kind>, strings: Strings) => OutboxPresentation;
} = {
  report: ({ id, payload }, { outbox, categories }) => ({
    title: outbox.formatReportTitle(categories[payload.category]),
    detail: payload.description,
    icon: CATEGORY_ICONS[payload.category],
    openAction: createNavigateAction("ReportDetail", { reportId: id }),
    editAction: createNavigateAction("NewReport", { editedItemId: id }),
  }),
  field_update: ({ id, payload }, { fieldUpdate }) => ({
    title: fieldUpdate.title,
    detail: payload.subject.title,
    icon: "camera",
    openAction: createSubjectAction(payload.subject),
    editAction: createNavigateAction("FieldUpdate", { editedItemId: id }),
  }),
  survey_response: ({ id, payload }, { survey }) => ({
    title: survey.title,
    detail: payload.subject.title,
    icon: "clipboard-text-outline",
    openAction: createSubjectAction(payload.subject),
    editAction: createNavigateAction("SurveyFill", { editedItemId: id }),
  }),
};

export function presentOutboxItem<Kind extends OutboxKindName>(
  item: OutboxItem<Kind>,
  strings: Strings,
): OutboxPresentation {
  return PRESENTERS[item.kind](item, strings);
}

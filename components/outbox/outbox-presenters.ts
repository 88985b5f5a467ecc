import { CommonActions, type NavigationAction } from "@react-navigation/native";

import { CATEGORY_ICONS } from "@/constants/categories";
import type { Strings } from "@/constants/i18n";
import type { IconName } from "@/constants/icons";
import type { OutboxItem } from "@/services/outbox/item";
import type { OutboxKindName } from "@/services/outbox/kinds";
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
};

export function presentOutboxItem<Kind extends OutboxKindName>(
  item: OutboxItem<Kind>,
  strings: Strings,
): OutboxPresentation {
  return PRESENTERS[item.kind](item, strings);
}

import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Schemas } from "@/types/api";
import type { BillScope } from "@/types/billing";
import type { TaskFilters } from "@/types/fieldwork";
import type { HistoryScope } from "@/types/history";
import type { ReviewTabParams, SubmissionQueueFilters } from "@/types/review";

/** Screens that are a tab for some role. Open one with `useOpenTab`. */
export interface TabParams {
  Home: undefined;
  Map: undefined;
  Scan: undefined;
  MyReports: undefined;
  Tasks: TaskFilters | undefined;
  Review: ReviewTabParams | undefined;
  Programmes: undefined;
  Outbox: undefined;
  More: undefined;
}

export type TabName = keyof TabParams;
export type TabParamList = Pick<TabParams, TabName>;

/** What another screen can fill in for New Report. */
export interface ReportPrefill {
  category?: Schemas["Report"]["category"];
  asset?: { id: string; name: string; lat: number; lng: number };
  component?: { id: string; name: string };
  /** A code that was scanned offline, which the server resolves. */
  assetCode?: string;
  previousReport?: Pick<Schemas["Report"], "id" | "category" | "description" | "lat" | "lng">;
}

/** Screens that open over the tabs, for every role. */
export interface StackParams {
  AttachDevice: Schemas["DeviceRecords"];
  ChangePassword: undefined;
  /** The address or username of the session that has expired. */
  SignIn: { email?: string; username?: string } | undefined;

  AssetDetail: { assetId: string };
  AssetSearch: undefined;

  TaskDetail: { taskId: string };
  TaskCreate: { asset: { id: string; name: string } } | undefined;
  FieldUpdate:
    | { taskId: string }
    | { assetId: string }
    | { returnedUpdateId: string }
    | { editedItemId: string };
  SurveyFill:
    | { taskId: string }
    | { assetId: string; templateId: string }
    | { returnedResponseId: string }
    | { editedItemId: string };

  Notifications: undefined;

  BillDetail: { paymentId: string };
  ContractDetail: { contractId: string };
  EditBill: { paymentId: string };
  History: HistoryScope | undefined;
  NewBill: BillScope | undefined;
  Payments: undefined;
  ProjectDetail: { projectId: string };
  TenderDetail: { tenderId: string };

  ChooseArea: undefined;
  NewReport: (ReportPrefill & { editedItemId?: string }) | undefined;
  ReportDetail: { reportId: string };

  MergeReports: { reportId: string; otherReportIds?: string[] };
  SimilarReports: { reportId: string };
  SurveyResponseReview: { responseId: string; queue?: SubmissionQueueFilters };
  UpdateReview: { updateId: string; queue?: SubmissionQueueFilters };

  Privacy: undefined;
}

export type RootParamList = Pick<StackParams, keyof StackParams> &
  TabParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends AppParamList {}
  }
}

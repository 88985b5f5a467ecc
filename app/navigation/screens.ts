import type { ComponentType } from "react";

import { AttachDeviceScreen } from "@/app/screens/account/AttachDeviceScreen";
import { ChangePasswordScreen } from "@/app/screens/account/ChangePasswordScreen";
import { SignInScreen } from "@/app/screens/account/SignInScreen";
import { AssetDetailScreen } from "@/app/screens/assets/AssetDetailScreen";
import { AssetSearchScreen } from "@/app/screens/assets/AssetSearchScreen";
import { ScanScreen } from "@/app/screens/assets/ScanScreen";
import { BillDetailScreen } from "@/app/screens/bills/BillDetailScreen";
import { EditBillScreen, NewBillScreen } from "@/app/screens/bills/BillFormScreens";
import { PaymentsScreen } from "@/app/screens/bills/PaymentsScreen";
import { FieldUpdateScreen } from "@/app/screens/fieldwork/FieldUpdateScreen";
import { SurveyFillScreen } from "@/app/screens/fieldwork/SurveyFillScreen";
import { HistoryScreen } from "@/app/screens/history/HistoryScreen";
import { MapScreen } from "@/app/screens/map/MapScreen";
import { MoreScreen } from "@/app/screens/more/MoreScreen";
import { PrivacyScreen } from "@/app/screens/more/PrivacyScreen";
import { NotificationsScreen } from "@/app/screens/notifications/NotificationsScreen";
import { OutboxScreen } from "@/app/screens/outbox/OutboxScreen";
import { ContractDetailScreen } from "@/app/screens/projects/ContractDetailScreen";
import { ProgrammesScreen } from "@/app/screens/projects/ProgrammesScreen";
import { ProjectDetailScreen } from "@/app/screens/projects/ProjectDetailScreen";
import { TenderDetailScreen } from "@/app/screens/projects/TenderDetailScreen";
import { ChooseAreaScreen } from "@/app/screens/reports/ChooseAreaScreen";
import { HomeScreen } from "@/app/screens/reports/HomeScreen";
import { MyReportsScreen } from "@/app/screens/reports/MyReportsScreen";
import { NewReportScreen } from "@/app/screens/reports/NewReportScreen";
import { ReportDetailScreen } from "@/app/screens/reports/ReportDetailScreen";
import { MergeReportsScreen } from "@/app/screens/review/MergeReportsScreen";
import { ReviewScreen } from "@/app/screens/review/ReviewScreen";
import { SimilarReportsScreen } from "@/app/screens/review/SimilarReportsScreen";
import { SurveyResponseReviewScreen } from "@/app/screens/review/SurveyResponseReviewScreen";
import { UpdateReviewScreen } from "@/app/screens/review/UpdateReviewScreen";
import { TaskCreateScreen } from "@/app/screens/tasks/TaskCreateScreen";
import { TaskDetailScreen } from "@/app/screens/tasks/TaskDetailScreen";
import { TasksScreen } from "@/app/screens/tasks/TasksScreen";
import type { ScreenProps, StackParams, TabName } from "@/types/navigation";

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Map: MapScreen,
  More: MoreScreen,
  MyReports: MyReportsScreen,
  Outbox: OutboxScreen,
  Programmes: ProgrammesScreen,
  Review: ReviewScreen,
  Scan: ScanScreen,
  Tasks: TasksScreen,
};

export const STACK_SCREENS: { [Name in keyof StackParams]: ComponentType<ScreenProps<Name>> } = {
  AssetDetail: AssetDetailScreen,
  AssetSearch: AssetSearchScreen,
  AttachDevice: AttachDeviceScreen,
  BillDetail: BillDetailScreen,
  ChangePassword: ChangePasswordScreen,
  ChooseArea: ChooseAreaScreen,
  ContractDetail: ContractDetailScreen,
  EditBill: EditBillScreen,
  FieldUpdate: FieldUpdateScreen,
  History: HistoryScreen,
  MergeReports: MergeReportsScreen,
  SimilarReports: SimilarReportsScreen,
  NewBill: NewBillScreen,
  NewReport: NewReportScreen,
  Notifications: NotificationsScreen,
  Payments: PaymentsScreen,
  Privacy: PrivacyScreen,
  ProjectDetail: ProjectDetailScreen,
  ReportDetail: ReportDetailScreen,
  SignIn: SignInScreen,
  SurveyFill: SurveyFillScreen,
  SurveyResponseReview: SurveyResponseReviewScreen,
  TaskCreate: TaskCreateScreen,
  TaskDetail: TaskDetailScreen,
  TenderDetail: TenderDetailScreen,
  UpdateReview: UpdateReviewScreen,
};

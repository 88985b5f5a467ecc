import type { RouteGroup } from "@/app/navigation/route-group";
import { ChooseAreaScreen } from "@/app/screens/reports/ChooseAreaScreen";
import { HomeScreen } from "@/app/screens/reports/HomeScreen";
import { MyReportsScreen } from "@/app/screens/reports/MyReportsScreen";
import { NewReportScreen } from "@/app/screens/reports/NewReportScreen";
import { ReportDetailScreen } from "@/app/screens/reports/ReportDetailScreen";
import type { ReportPrefill } from "@/utils/report-form";

declare module "@/types/navigation" {
  interface StackParams {
    ChooseArea: undefined;
    NewReport: (ReportPrefill & { editedItemId?: string }) | undefined;
    ReportDetail: { reportId: string };
  }
}

export const reportRoutes: RouteGroup = {
  tabScreens: { Home: HomeScreen, MyReports: MyReportsScreen },
  stackScreens: {
    ChooseArea: ChooseAreaScreen,
    NewReport: NewReportScreen,
    ReportDetail: ReportDetailScreen,
  },
};

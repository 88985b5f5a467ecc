import type { RouteGroup } from "@/app/navigation/route-group";
import { BillDetailScreen } from "@/app/screens/bills/BillDetailScreen";
import { EditBillScreen, NewBillScreen } from "@/app/screens/bills/BillFormScreens";
import { PaymentsScreen } from "@/app/screens/bills/PaymentsScreen";
import { HistoryScreen } from "@/app/screens/history/HistoryScreen";
import { ContractDetailScreen } from "@/app/screens/projects/ContractDetailScreen";
import { ProgrammesScreen } from "@/app/screens/projects/ProgrammesScreen";
import { ProjectDetailScreen } from "@/app/screens/projects/ProjectDetailScreen";
import { TenderDetailScreen } from "@/app/screens/projects/TenderDetailScreen";
import { PaymentsLinkRow } from "@/components/bills/PaymentsLinkRow";
import { HistoryLinkRow } from "@/components/history/HistoryLinkRow";
import type { BillScope } from "@/types/billing";
import type { HistoryScope } from "@/types/history";

declare module "@/types/navigation" {
  interface StackParams {
    BillDetail: { paymentId: string };
    ContractDetail: { contractId: string };
    EditBill: { paymentId: string };
    History: HistoryScope | undefined;
    NewBill: BillScope | undefined;
    Payments: undefined;
    ProjectDetail: { projectId: string };
    TenderDetail: { tenderId: string };
  }
}

export const projectRoutes: RouteGroup = {
  tabScreens: { Programmes: ProgrammesScreen },
  stackScreens: {
    BillDetail: BillDetailScreen,
    ContractDetail: ContractDetailScreen,
    EditBill: EditBillScreen,
    History: HistoryScreen,
    NewBill: NewBillScreen,
    Payments: PaymentsScreen,
    ProjectDetail: ProjectDetailScreen,
    TenderDetail: TenderDetailScreen,
  },
  moreRows: [
    { key: "payments", Row: PaymentsLinkRow, roles: ["supervisor", "manager"] },
    { key: "history", Row: HistoryLinkRow, roles: ["supervisor", "manager"] },
  ],
};

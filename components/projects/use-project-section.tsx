import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { BillRow } from "@/components/bills/BillRow";
import { useNoBillsState } from "@/components/bills/use-no-bills-state";
import { UpdatePhoto } from "@/components/fieldwork/StampedPhoto";
import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { HistoryRow } from "@/components/history/HistoryRow";
import { BilledAmountsCard } from "@/components/projects/BilledAmounts";
import { ContractRow, TenderRow } from "@/components/projects/ContractRows";
import { PackageRow } from "@/components/projects/PackageRows";
import { SiteRow } from "@/components/projects/SiteRow";
import { SitesMap } from "@/components/projects/SitesMap";
import { Button } from "@/components/ui/Button";
import type { PagedListProps } from "@/components/ui/PagedList";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { ENTITY_ICONS } from "@/constants/history";
import type { Strings } from "@/constants/i18n";
import type { IconName } from "@/constants/icons";
import { useBills } from "@/hooks/queries/bills";
import { useContracts, useTenders } from "@/hooks/queries/contracts";
import { useHistory } from "@/hooks/queries/history";
import { useProjectTotals } from "@/hooks/queries/projects";
import { useUpdates } from "@/hooks/queries/submissions";
import { useStrings } from "@/hooks/use-strings";
import type { Project } from "@/types/billing";

export type ProjectSectionName = keyof Strings["projects"]["sections"];

interface SectionRow {
  key: string;
  render: () => ReactNode;
}

type SectionList = Pick<
  PagedListProps<SectionRow>,
  "query" | "items" | "header" | "footer" | "empty" | "skeleton"
>;

function toRows<Item extends { id: string | number }>(
  items: Item[] | undefined,
  renderItem: (item: Item) => ReactNode,
): SectionRow[] | undefined {
  return items?.map((item) => ({ key: String(item.id), render: () => renderItem(item) }));
}

/**
 * The content of one section of Project Detail. All sections fill the same list, so that switching
 * keeps the scroll position, and only the selected one is fetched.
 */
export function useProjectSection(project: Project, name: ProjectSectionName): SectionList {
  const navigation = useNavigation();
  const { history, projects } = useStrings();
  const noBillsState = useNoBillsState();
  const scope = { projectId: project.id };
  const totals = useProjectTotals(project.id).data;
  const updates = useUpdates(
    { ...scope, reviewStatus: ["approved"] },
    { enabled: name === "photos" },
  );
  const contracts = useContracts(scope, { enabled: name === "contracts" });
  const bills = useBills(scope, { enabled: name === "payments" });
  const tenders = useTenders(project.id, { enabled: name === "tenders" });
  const historyEntries = useHistory(scope, { enabled: name === "history" });

  function buildBackOfficeState(icon: IconName, title: string) {
    return { icon, title, message: projects.addInBackOffice };
  }

  switch (name) {
    case "packages":
      return {
        items: toRows(project.packages, (workPackage) => (
          <PackageRow
            workPackage={workPackage}
            review={totals?.packages.find(({ id }) => id === workPackage.id)}
          />
        )),
        footer: totals?.amounts && Number(totals.amounts.contractValue) > 0 && (
          <BilledAmountsCard {...totals.amounts} />
        ),
        empty: buildBackOfficeState(ENTITY_ICONS.package, projects.noPackages),
      };
    case "sites":
      return {
        items: toRows(project.sites, (site) => <SiteRow site={site} />),
        header: project.sites.length > 0 && <SitesMap sites={project.sites} />,
        empty: buildBackOfficeState(ENTITY_ICONS.site, projects.noSites),
      };
    case "photos":
      return {
        query: updates,
        items: toRows(updates.data, (update) => (
          <UpdateRow
            update={update}
            onPress={() => navigation.navigate("UpdateReview", { updateId: update.id })}
          />
        )),
        header: updates.data?.[0] && <UpdatePhoto update={updates.data[0]} />,
        empty: { icon: "camera", title: projects.noPhotos, message: projects.noPhotosMessage },
      };
    case "contracts":
      return {
        query: contracts,
        skeleton: <RowsSkeleton leadingSize={0} />,
        items: toRows(contracts.data, (contract) => <ContractRow contract={contract} />),
        empty: buildBackOfficeState(ENTITY_ICONS.contract, projects.noContracts),
      };
    case "payments":
      return {
        query: bills,
        skeleton: <RowsSkeleton leadingSize={0} />,
        items: toRows(bills.data, (bill) => <BillRow bill={bill} />),
        empty: noBillsState,
      };
    case "tenders":
      return {
        query: tenders,
        items: toRows(tenders.data, (tender) => <TenderRow tender={tender} />),
        empty: buildBackOfficeState(ENTITY_ICONS.tender, projects.noTenders),
      };
    case "history":
      return {
        query: historyEntries,
        skeleton: <RowsSkeleton leadingSize={36} />,
        items: toRows(historyEntries.data, (entry) => <HistoryRow entry={entry} hasDate />),
        header: (
          <Button
            isCompact
            variant="secondary"
            icon="filter-variant"
            label={history.filter}
            onPress={() => navigation.navigate("History", scope)}
          />
        ),
        empty: { icon: "history", title: history.emptyTitle, message: history.emptyMessage },
      };
  }
}

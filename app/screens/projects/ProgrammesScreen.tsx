import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { OverviewCards } from "@/components/projects/OverviewCards";
import { ProjectRow } from "@/components/projects/ProjectRow";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { ENTITY_ICONS } from "@/constants/history";
import { useProgrammes, useProjects } from "@/hooks/queries/projects";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useFormatter } from "@/hooks/use-formatter";
import { useRefetchQueries } from "@/hooks/use-refetch-queries";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { Schemas } from "@/types/api";

function ProgrammesHeader() {
  const navigation = useNavigation();
  const { bills, tabs } = useStrings();
  const { selectTranslation } = useFormatter();
  const { canReadBills } = useStaffAccess();
  const user = useCurrentUser();
  return (
    <HeaderCard
      title={tabs.Programmes}
      subtitle={selectTranslation(user?.agencyName ?? "", user?.agencyNameBn)}
      actions={
        canReadBills && (
          <IconButton
            icon={ENTITY_ICONS.payment_record}
            label={bills.payments}
            onPress={() => navigation.navigate("Payments")}
          />
        )
      }
    />
  );
}

export function ProgrammesScreen() {
  const { projects } = useStrings();
  const { formatDatePattern } = useFormatter();
  const { isSupervisor } = useStaffAccess();
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const query = useProjects(q ? { q } : {});
  const programmes = useProgrammes().data;
  const refetch = useRefetchQueries(["projects", "programmes", "overview"]);
  // The overview would push the list's error and its Retry button off the screen.
  const hasOverview = isSupervisor && !searchText && getQueryPhase(query) !== "error";

  function getSection({ programmeId, programmeName }: Schemas["ProjectSummary"]) {
    const startDate = programmes?.find(({ id }) => id === programmeId)?.startDate;
    const detail = startDate && projects.formatSince(formatDatePattern(startDate, "MMM yyyy"));
    return { title: programmeName, detail };
  }

  return (
    <Screen>
      <PagedList
        query={{ ...query, refetch }}
        items={query.data}
        getKey={(project) => project.id}
        getSection={getSection}
        renderItem={(project) => <ProjectRow project={project} />}
        header={
          <>
            <ProgrammesHeader />
            <StaleDataNotice query={query} />
            {hasOverview && <OverviewCards />}
            <SearchField label={projects.search} value={searchText} onChangeText={setSearchText} />
          </>
        }
        empty={{
          icon: ENTITY_ICONS.project,
          title: projects.emptyTitle,
          message: projects.emptyMessage,
        }}
        hasStaleDataNotice={false}
        skeleton={<RowsSkeleton leadingSize={0} />}
        onClearFilters={q ? () => setSearchText("") : undefined}
      />
    </Screen>
  );
}

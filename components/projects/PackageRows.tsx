import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { PagedList } from "@/components/ui/PagedList";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { ListSheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useUpdates } from "@/hooks/queries/submissions";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { ProjectTotals } from "@/types/billing";
import { joinMetadata } from "@/utils/text";

function PackageUpdates({ packageId }: { packageId: string }) {
  const navigation = useNavigation();
  const { projects } = useStrings();
  const query = useUpdates({ packageId });
  return (
    <PagedList
      query={query}
      items={query.data}
      getKey={(update) => update.id}
      renderItem={(update) => (
        <UpdateRow
          update={update}
          onPress={() => navigation.navigate("UpdateReview", { updateId: update.id })}
        />
      )}
      empty={{ icon: "camera", title: projects.noUpdates, message: projects.noUpdatesMessage }}
    />
  );
}

interface PackageRowProps {
  workPackage: Schemas["Package"];
  review?: ProjectTotals["packages"][number];
}

/** Opens the field updates that the package's progress comes from. */
export function PackageRow({ workPackage: { id, name, progressPct }, review }: PackageRowProps) {
  const { projects } = useStrings();
  const { formatDate, formatPercent } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function describeReview(): string | undefined {
    if (!review) return undefined;
    const { approvedAt, pendingCount } = review;
    return joinMetadata(
      approvedAt ? projects.formatApprovedOn(formatDate(approvedAt)) : projects.nothingApproved,
      pendingCount > 0 && projects.formatPendingCount(pendingCount),
    );
  }

  return (
    <>
      <Row
        title={name}
        trailing={<Text variant="labelStrong">{formatPercent(progressPct)}</Text>}
        footerText={describeReview()}
        hasChevron
        onPress={() => setIsOpen(true)}
      >
        <ProgressBar percent={progressPct} label={name} />
      </Row>
      <ListSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        <PackageUpdates packageId={id} />
      </ListSheet>
    </>
  );
}

export function ContractPackages({ packages }: { packages: Schemas["Package"][] }) {
  const { projects } = useStrings();
  if (packages.length === 0) return null;
  return (
    <Section title={projects.sections.packages} detail={packages.length}>
      <RowGroup>
        {packages.map((workPackage) => (
          <PackageRow key={workPackage.id} workPackage={workPackage} />
        ))}
      </RowGroup>
    </Section>
  );
}

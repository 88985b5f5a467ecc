import { useNavigation } from "@react-navigation/native";

import { BilledAmountsBar } from "@/components/projects/BilledAmounts";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { ENTITY_ICONS } from "@/constants/history";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Contract, Tender } from "@/types/billing";

export function ContractRow({ contract }: { contract: Contract }) {
  const navigation = useNavigation();
  const { contracts } = useStrings();
  const { formatTaka } = useFormatter();
  return (
    <Row
      title={contracts.formatContract(contract.number)}
      subtitle={contract.contractor}
      trailing={<Text variant="labelStrong">{formatTaka(contract.value)}</Text>}
      onPress={() => navigation.navigate("ContractDetail", { contractId: contract.id })}
    >
      <BilledAmountsBar {...contract} contractValue={contract.value} />
    </Row>
  );
}

export function TenderRow({ tender }: { tender: Tender }) {
  const navigation = useNavigation();
  const { contracts } = useStrings();
  const { formatDate } = useFormatter();
  return (
    <Row
      title={contracts.formatTender(tender.reference)}
      subtitle={`${formatDate(tender.openDate)} – ${formatDate(tender.closeDate)}`}
      leading={<IconTile icon={ENTITY_ICONS.tender} tone={STATUS_TONES[tender.status]} />}
      footer={<StatusChip status={tender.status} />}
      hasChevron
      onPress={() => navigation.navigate("TenderDetail", { tenderId: tender.id })}
    />
  );
}

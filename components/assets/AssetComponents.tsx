import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { StatusChip } from "@/components/ui/StatusChip";
import { useCanWrite } from "@/hooks/use-can-write";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";

interface AssetComponentsProps {
  components: Schemas["Component"][];
  onReport: (component: Schemas["Component"]) => void;
}

export function AssetComponents({ components, onReport }: AssetComponentsProps) {
  const { asset } = useStrings();
  const { formatDate } = useFormatter();
  const canReport = useCanWrite();
  if (components.length === 0) return null;
  return (
    <Section title={asset.components} detail={canReport ? asset.componentHint : undefined}>
      <RowGroup>
        {components.map((component) => (
          <Row
            key={component.id}
            title={component.name}
            subtitle={
              component.checkedAt
                ? asset.formatChecked(formatDate(component.checkedAt))
                : asset.notChecked
            }
            leading={<IconTile icon="wrench" />}
            trailing={<StatusChip status={component.condition} />}
            onPress={canReport ? () => onReport(component) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import { Card } from "@/components/ui/Card";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useStrings } from "@/hooks/use-strings";

export function PrivacyScreen() {
  const { privacy } = useStrings();
  return (
    <ScrollScreen title={privacy.title}>
      <Notice tone="green" icon="shield-check" title={privacy.summary} />
      {Object.values(privacy.sections).map(({ title, body }) => (
        <Section key={title} title={title}>
          <Card>
            <Text>{body}</Text>
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}

import { View } from "react-native";

import { Text } from "@/components/ui/Text";

interface RecordHeadingProps {
  title: string;
  /** One caption line each. */
  details: string[];
}

/** Opens the screen of a project, a contract or a tender. */
export function RecordHeading({ title, details }: RecordHeadingProps) {
  return (
    <View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="textMuted">
          {detail}
        </Text>
      ))}
    </View>
  );
}

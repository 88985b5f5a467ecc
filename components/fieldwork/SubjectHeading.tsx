import { View } from "react-native";

import { ReturnNotice } from "@/components/fieldwork/notices";
import { Text } from "@/components/ui/Text";
import type { WorkSubject } from "@/types/fieldwork";

/** Opens a form with what it is about, and the comment that it must answer. */
export function SubjectHeading({ subject }: { subject: WorkSubject }) {
  return (
    <>
      <View>
        <Text variant="bodyStrong">{subject.title}</Text>
        {subject.detail !== "" && (
          <Text variant="caption" color="textMuted">
            {subject.detail}
          </Text>
        )}
      </View>
      {subject.returned && <ReturnNotice comment={subject.returned.comment} />}
    </>
  );
}

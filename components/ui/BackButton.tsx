import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useStrings } from "@/hooks/use-strings";

export function BackButton({
  variant = "plain",
}: Pick<ComponentProps<typeof IconButton>, "variant">) {
  const navigation = useNavigation();
  const { common } = useStrings();
  return (
    <IconButton
      icon="arrow-left"
      label={common.back}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

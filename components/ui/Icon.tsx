import { createIconSet } from "@react-native-vector-icons/common";

import { ICON_GLYPHS, type IconName } from "@/constants/icons";
import { useTheme } from "@/hooks/use-theme";

const MaterialDesignIcons = createIconSet(ICON_GLYPHS, {
  postScriptName: "MaterialDesignIcons",
  fontFileName: "MaterialDesignIcons.ttf",
  fontSource: require("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"),
});

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value; defaults to the theme's text colour. */
  color?: string;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 24, color }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}

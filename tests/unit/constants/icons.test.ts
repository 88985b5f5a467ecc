import glyphMap from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";

import { ICON_GLYPHS } from "@/constants/icons";

test("each icon has the code point that the installed font gives its name", () => {
  expect(glyphMap).toMatchObject(ICON_GLYPHS);
});

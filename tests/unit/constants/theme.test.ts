import { darkTheme, lightTheme, MEDIA_COLORS, type Theme } from "@/constants/theme";

type ColorPair = [name: string, foreground: string, background: string];

function calculateLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [calculateLuminance(foreground), calculateLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }: Theme): ColorPair[] {
  const textNames = ["text", "textMuted", "brandText"] as const;
  const groundNames = ["background", "surface", "brandTint"] as const;
  return [
    ["onBrand on brand", colors.onBrand, colors.brand],
    ["text on the grey fill", colors.text, tones.grey.fill],
    ...textNames.flatMap((text) =>
      groundNames.map((ground): ColorPair => [
        `${text} on ${ground}`,
        colors[text],
        colors[ground],
      ]),
    ),
    ...Object.entries(tones).flatMap(([name, tone]): ColorPair[] => [
      [`${name} on its fill`, tone.text, tone.fill],
      [`${name} on surface`, tone.text, colors.surface],
      [`${name} on background`, tone.text, colors.background],
    ]),
  ];
}

test("the contrast of black on white is 21", () => {
  expect(calculateContrast("#000000", "#ffffff")).toBe(21);
});

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("%s theme", (_themeName, theme) => {
  test.each(listTextPairs(theme))("%s meets WCAG AA", (_pairName, foreground, background) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["background", "surface"] as const)("input borders meet WCAG AA on %s", (ground) => {
    expect(
      calculateContrast(theme.colors.inputBorder, theme.colors[ground]),
    ).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(lightTheme.tones))("the icon of a %s pin meets WCAG AA", (_name, tone) => {
  expect(calculateContrast(MEDIA_COLORS.foreground, tone.text)).toBeGreaterThanOrEqual(4.5);
});

export type Tone = "blue" | "teal" | "violet" | "amber" | "green" | "red" | "grey";

const lightColors = {
  brand: "#f6aa54",
  onBrand: "#1a1408",
  brandText: "#8f4f00",
  /** `brand` at 16% over `background`. */
  brandTint: "#f0dfbf",
  background: "#efe9d3",
  surface: "#f9f4e4",
  text: "#090908",
  textMuted: "#5f5b4e",
  border: "#ddd6bd",
  inputBorder: "#857e66",
  divider: "#ebe4cd",
  /** Translucent, for a pressed row or a round button on any ground. */
  highlight: "rgba(9, 9, 8, 0.07)",
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { text: string; fill: string }>;
  shadows: { card: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    blue: { text: "#0b5cad", fill: "#dee8ea" },
    teal: { text: "#00666b", fill: "#d9eadf" },
    violet: { text: "#6a3fa8", fill: "#ebe1e6" },
    amber: { text: "#7a5200", fill: "#f8e6bb" },
    green: { text: "#256b29", fill: "#e0ebcf" },
    red: { text: "#b3261e", fill: "#f6ddcf" },
    grey: { text: "#5f5b4e", fill: "#e8e1c7" },
  },
  shadows: {
    card: "0 1px 3px rgba(60, 45, 10, 0.1)",
    floating: "0 6px 18px rgba(60, 45, 10, 0.22)",
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    brand: "#f6aa54",
    onBrand: "#1a1408",
    brandText: "#f6aa54",
    brandTint: "#3d3120",
    background: "#1a1a16",
    surface: "#252520",
    text: "#f0ede0",
    textMuted: "#b0ad9f",
    border: "#4a4840",
    inputBorder: "#7d7a6c",
    divider: "#34342d",
    highlight: "rgba(240, 237, 224, 0.1)",
  },
  tones: {
    blue: { text: "#64b5f6", fill: "#24333a" },
    teal: { text: "#5fd0d0", fill: "#213634" },
    violet: { text: "#c3a6f5", fill: "#352e3e" },
    amber: { text: "#f0a500", fill: "#3e351c" },
    green: { text: "#81c784", fill: "#2a3626" },
    red: { text: "#ff8a80", fill: "#3d2824" },
    grey: { text: "#b0ad9f", fill: "#34342d" },
  },
  shadows: {
    card: "0 1px 3px rgba(0, 0, 0, 0.3)",
    // A shadow alone does not separate a dark surface from a dark map.
    floating: "0 0 0 1px rgba(255, 255, 255, 0.12), 0 6px 18px rgba(0, 0, 0, 0.5)",
  },
};

/** Colours for content over photos, the camera and maps, which do not change with the theme. */
export const MEDIA_COLORS = {
  backdrop: "#000000",
  scrim: "rgba(0, 0, 0, 0.66)",
  foreground: "#ffffff",
  cluster: "#252520",
} as const;

/** The fill of a round button on the brand colour. */
export const ON_BRAND_HIGHLIGHT = "rgba(255, 255, 255, 0.35)";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_MARGIN = 20;
export const RADII = { control: 12, card: 16, header: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const TAB_BAR = { height: 60, sideMargin: 14, bottomMargin: 10 } as const;
export const SPRING = { mass: 0.5, stiffness: 200, damping: 18 } as const;
export const PRESSED_OPACITY = 0.7;

export const TYPOGRAPHY = {
  display: { fontSize: 34, fontWeight: "800" },
  title: { fontSize: 24, fontWeight: "800" },
  heading: { fontSize: 20, fontWeight: "800" },
  subheading: { fontSize: 16, fontWeight: "800" },
  body: { fontSize: 16, fontWeight: "400" },
  bodyStrong: { fontSize: 16, fontWeight: "700" },
  label: { fontSize: 14, fontWeight: "400" },
  labelStrong: { fontSize: 14, fontWeight: "700" },
  caption: { fontSize: 12, fontWeight: "400" },
  captionStrong: { fontSize: 12, fontWeight: "700" },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Bangla vowel signs extend above and below the line, and are clipped under a ratio of 1.45. */
export const LINE_HEIGHT_RATIOS = { en: 1.3, bn: 1.5 } as const;

/** Upper bound on the app's text scale multiplied by the phone's font scale. */
export const MAX_TEXT_SCALE = 2;

import path from "node:path";

import { ROOT_DIRECTORY } from "@/dev/scripts/django";

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, ".local/screenshots");

const BASE = { language: "en", theme: "light", textScale: 1, size: "regular" } as const;

// Bangla is last because a language change validates a form again, which clears a server's error.
const VARIANTS = [
  { ...BASE, name: "light" },
  { ...BASE, name: "small", size: "small" },
  { ...BASE, name: "large", size: "large" },
  { ...BASE, name: "large-text", textScale: 1.5 },
  { ...BASE, name: "dark-bangla", language: "bn", theme: "dark" },
  { ...BASE, name: "small-bangla", language: "bn", size: "small" },
] as const;

export type Variant = (typeof VARIANTS)[number];

const selectedNames = process.env.VARIANTS?.split(",");

export const SELECTED_VARIANTS = VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);

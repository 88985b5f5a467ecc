const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

/** A directory may import only from the directories after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "services",
  "stores",
  "storage",
  "platform",
  "utils",
  "constants",
  "types",
];
const DEVELOPMENT_DIRECTORIES = ["dev", "tests", "benchmarks"];

function restrictImports(files, forbiddenDirectories) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join("|")})(/|$)`,
      message: `${files} must not import from ${forbiddenDirectories.join(", ")}.`,
    },
    { regex: "^\\.\\./", message: "Use the @/ alias, so that the layer order can be checked." },
    {
      regex: `^\\./(${DEVELOPMENT_DIRECTORIES.join("|")})/`,
      message: "Product code must not import development code.",
    },
    { regex: "^date-fns(/locale)?$", message: "Import by path, to keep the bundle small." },
    {
      regex: "^zod(/v4|/mini)?$",
      message: "Import zod/v3: Metro cannot tree-shake Zod 4's locales.",
    },
  ];
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores([".local", "**/.expo", "android", "ios", "dist", "server", "types/*.generated.ts"]),
  expoConfig,
  {
    // These rules parse every imported package to report what tsc already reports.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    // These files run in Node, where process.env is an object and nothing is inlined.
    files: ["**/*.config.{js,ts}", "dev/scripts/**", "benchmarks/**", "tests/**"],
    rules: { "expo/no-env-var-destructuring": "off" },
  },
  restrictImports("index.ts", DEVELOPMENT_DIRECTORIES),
  ...LAYERS.map((layer, index) =>
    restrictImports(`${layer}/**`, [...LAYERS.slice(0, index), ...DEVELOPMENT_DIRECTORIES]),
  ),
]);

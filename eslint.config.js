import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

// Each layer may import only those after it.
const LAYERS = ["app", "components", "hooks", "contexts", "services", "database"].map((name) => `./src/${name}`);
const SHIPPED = ["./index.js", "./src", "./domain", "./server"];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ["./src/locales", "./src/styles", "./src/utils"], from: LAYERS },
  { target: LAYERS, from: "./src/device", message: "The entry point hands the device in." },
  { target: SHIPPED, from: ["./dev", "./test", "./bench"], message: "Shipped code must work without it." },
  { target: ["./domain", "./server"], from: "./src" },
  { target: ["./domain", "./src"], from: "./server" },
];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "test-results"]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a style function on phones. Use an active: class.",
        },
        { selector: "ImportSpecifier[imported.name='Alert']", message: "Ask with useConfirm, which has our sizes." },
      ],
    },
  },
  {
    files: ["src/{services,database,locales,utils}/**", "domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react$|react-native$|expo|@expo/|@react-|@/)",
              message: "This code also runs in plain Node: no React, no Expo, and relative imports.",
            },
          ],
        },
      ],
    },
  },
  { files: ["{server,dev,test,bench}/**", "*.{js,cjs}"], languageOptions: { globals: globals.node } },
  // A benchmark installs its peers only when it runs.
  {
    files: ["bench/**"],
    rules: { "import/no-unresolved": ["error", { ignore: ["^(flexsearch|minisearch|pouchdb-node)$"] }] },
  },
  { files: ["test/screens/**"], languageOptions: { globals: globals.jest } },
]);

const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Imports point one way: a layer may use only those after it.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["actions"],
  ["notifications", "backup"],
  ["storage"],
  ["domain"],
  ["constants"],
];
// These reach the app as ports, through an entry, and never by import.
const HANDED_IN = ["device", "dev", "server", "test"];

const zones = LAYERS.map((folders, depth) => ({
  target: folders.map((folder) => `./${folder}`),
  from: [...LAYERS.slice(0, depth).flat(), ...HANDED_IN].map((folder) => `./${folder}`),
}));

const missingOnHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { property: "formatRange" },
  { object: "StyleSheet", property: "absoluteFillObject" },
].map((entry) => ({ ...entry, message: "Phones lack this, though Node and browsers have it." }));

module.exports = defineConfig([
  globalIgnores(["dist", "test-results", "**/.expo"]),
  expo,
  {
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-properties": ["error", ...missingOnHermes],
      "no-shadow": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
    },
  },
  {
    files: ["{domain,storage,actions,notifications,backup,constants}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo|@react)", message: "Take a port instead." }] },
      ],
    },
  },
  {
    files: ["{__tests__,test,scripts,server,dev}/**", "*.config.js"],
    languageOptions: { globals: globals.node },
  },
  { files: ["{__tests__,test}/**"], languageOptions: { globals: globals.jest } },
]);

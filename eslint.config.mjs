import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "app/test/**", "backend/test/**", "e2e/**", "bench/**"];

/** Each layer of the app may import only those after it. */
const APP_LAYERS = ["navigation", "screens", "demo", "components", "hooks", "services", "api", "data", "atoms"];
const BACKEND_LAYERS = ["cli", "routes", "services", "db"];

const pointingDown = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

export default defineConfig(
  globalIgnores(["**/dist", "**/.cache", "**/.expo", "e2e/output", "app/android", "app/ios", "data"]),
  expo,
  typescript.configs.recommended,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "*/tsconfig.json", noWarnOnMultipleProjects: true } },
    },
    rules: {
      // tsc checks these faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "max-lines": ["error", { max: 300, skipBlankLines: true }],
    },
  },
  {
    files: ["*/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...pointingDown("app/src", APP_LAYERS), ...pointingDown("backend/src", BACKEND_LAYERS)],
        },
      ],
    },
  },
  { files: ["**/*.{js,mjs}", ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.js", ...TESTS],
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-explicit-any": "off",
      "no-empty-pattern": "off",
    },
  },
);

import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const reactFolders = ["apps/field-app", "dev/browser", "dev/phone", "dev/stand-ins"];
const outsideTheProduct = ["**/dev/**", "**/tests/**", "@kerbhound/dev-*", "@kerbhound/tests"];

/** Imports run one way: dev and tests, to apps, to domain. */
function forbidImports(files, group) {
  const message = "Imports run one way: dev and tests, to apps, to domain.";
  return {
    files,
    ignores: ["**/tests/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: [...outsideTheProduct, ...group], message }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/test-results", "**/playwright-report"]),
  js.configs.recommended,
  {
    files: reactFolders.map((folder) => `${folder}/**/*.{ts,tsx}`),
    extends: [expo],
    // TypeScript checks imports already, without parsing every dependency again.
    rules: {
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/tests/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["apps/server/src/**/*.ts"],
    languageOptions: { parserOptions: { project: "apps/server/tsconfig.build.json" } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
    },
  },
  // Expo, Babel and Jest load their configs as CommonJS.
  { files: ["**/*.config.{js,cjs}"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  forbidImports(["apps/server/**"], ["@kerbhound/field-app"]),
  forbidImports(["apps/field-app/**"], ["@kerbhound/server"]),
  forbidImports(["packages/**"], ["@kerbhound/*", "@nestjs/*", "react", "react-*", "node:*"]),
  prettier,
);

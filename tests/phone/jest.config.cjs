const path = require("node:path");

const rootDir = path.join(__dirname, "../..");
const configFile = path.join(__dirname, "babel.config.cjs");
const SOURCE = "\\.[jt]sx?$";

function phone(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SOURCE];
  return {
    ...preset,
    rootDir,
    roots: [__dirname],
    testMatch: [`**/phone/*.test?(.${platform}).ts`],
    transform: { ...preset.transform, [SOURCE]: [transformer, { ...options, configFile }] },
    testEnvironment: path.join(__dirname, "support/environment.mjs"),
    setupFilesAfterEnv: [path.join(__dirname, "support/native-side.ts")],
  };
}

const build = {
  displayName: "Build",
  rootDir,
  roots: [path.join(__dirname, "build")],
  transform: { [SOURCE]: ["babel-jest", { configFile }] },
};

module.exports = { projects: [phone("ios"), phone("android"), build], testTimeout: 180_000 };

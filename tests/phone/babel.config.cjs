/** Metro's `require.context`, which Jest lacks. */
function requireContext({ template }) {
  const call = template.expression(
    'require("expo-router/internal/testing").requireContext(__dirname + "/" + FOLDER)',
  );
  return {
    visitor: {
      CallExpression(path) {
        if (path.get("callee").matchesPattern("require.context"))
          path.replaceWith(call({ FOLDER: path.node.arguments[0] }));
      },
    },
  };
}

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [{ test: /kerbhound-root/, plugins: [requireContext] }],
};

const { name, slug, version, scheme, userInterfaceStyle } =
  require("@kerbhound/field-app/app.json").expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["web"],
  web: { output: "single" },
};

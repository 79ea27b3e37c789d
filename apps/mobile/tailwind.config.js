const path = require("node:path");

const { PALETTE } = require("./src/theme/palette");

const names = Object.keys(PALETTE.light);
const variables = (colors) => ({
  ":root": Object.fromEntries(names.map((name) => [`--${name}`, colors[name]])),
});

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  // Phones need a font family for each weight, so `font-medium` names a family.
  corePlugins: { preflight: false, fontWeight: false },
  theme: {
    fontFamily: {
      regular: "Inter_400Regular",
      medium: "Inter_500Medium",
      semibold: "Inter_600SemiBold",
    },
    extend: {
      colors: Object.fromEntries(names.map((name) => [name, `var(--${name})`])),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...variables(PALETTE.light),
        "@media (prefers-color-scheme: dark)": variables(PALETTE.dark),
      }),
  ],
};

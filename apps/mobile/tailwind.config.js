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
    // Space is in px and type in rem, so that larger text grows alone in a browser, as on a phone.
    spacing: Object.fromEntries(
      Array.from({ length: 97 }, (_, i) => [i / 2, `${i * 2}px`]),
    ),
    borderRadius: {
      lg: "8px",
      xl: "12px",
      "2xl": "16px",
      "3xl": "24px",
      full: "9999px",
    },
    extend: {
      maxWidth: { page: "768px", dialog: "448px" },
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

import nativewind from "nativewind/preset";
import { palettes } from "./src/styles/colors.js";

// Classes name a variable, and the theme provider fills it from the light or dark palette.
const colors = Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`]));

export default {
  content: { relative: true, files: ["./src/**/*.{js,jsx}"] },
  presets: [nativewind],
  darkMode: "class",
  theme: { extend: { colors, minHeight: { target: "56px", key: "64px" }, minWidth: { target: "56px" } } },
};

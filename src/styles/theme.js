import { vars } from "nativewind";
import { useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { palettes } from "./colors.js";

// Android picks no weight within a custom family, so each weight is a family of its own.
export const FONTS = { regular: "Inter-Regular", bold: "Inter-Bold" };

function themeOf(colors, paperBase) {
  return {
    colors,
    variables: vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    paper: {
      ...paperBase,
      fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "normal", letterSpacing: 0 } }),
      colors: {
        ...paperBase.colors,
        primary: colors.primary,
        onPrimary: colors.onPrimary,
        background: colors.page,
        surface: colors.card,
        onSurface: colors.ink,
        surfaceVariant: colors.divider,
        onSurfaceVariant: colors.muted,
        outline: colors.outline,
        error: colors.bad,
        backdrop: "rgba(0, 0, 0, 0.55)",
      },
    },
  };
}

const THEMES = { light: themeOf(palettes.light, MD3LightTheme), dark: themeOf(palettes.dark, MD3DarkTheme) };

/** Follows the phone's light or dark setting. */
export const useTheme = () => THEMES[useColorScheme() === "dark" ? "dark" : "light"];

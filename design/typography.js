import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_600SemiBold_Italic } from "@expo-google-fonts/inter/600SemiBold_Italic";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** Only notes use these, so the start does not wait for them. */
export const ITALIC_FONT_FILES = { Inter_400Regular_Italic, Inter_600SemiBold_Italic };

// Each weight is a family of its own: Android does not pick among loaded fonts by `fontWeight`.
export const font = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  italic: "Inter_400Regular_Italic",
  semiboldItalic: "Inter_600SemiBold_Italic",
};

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const type = {
  hero: face(font.bold, 64, 70, -2.5),
  display: face(font.semibold, 36, 42, -0.9),
  title: face(font.semibold, 28, 34, -0.6),
  section: face(font.semibold, 17, 23, -0.25),
  card: face(font.semibold, 16, 22, -0.15),
  strong: face(font.semibold, 15, 22, -0.1),
  note: face(font.regular, 16, 24),
  body: face(font.regular, 15, 22),
  label: face(font.medium, 13, 18),
  caption: face(font.regular, 12, 17),
  tab: face(font.medium, 11, 14),
  eyebrow: { ...face(font.semibold, 11, 14, 0.7), textTransform: "uppercase" },
};

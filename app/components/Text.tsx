import type { ReactNode } from "react";
import { StyleSheet, Text as PlainText, type TextProps } from "react-native";
import { FONTS, usePalette, type Palette } from "utils/theme";

const kinds = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
});

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: keyof Palette;
  centred?: boolean;
}

export function Text({ kind = "body", tone = "ink", centred, style, ...rest }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <PlainText
      maxFontSizeMultiplier={kind === "display" || kind === "title" ? 1.4 : 2}
      style={[kinds[kind], { color }, centred && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}

import { NavigationBar } from "expo-navigation-bar";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, useState } from "react";
import { StyleSheet, View, useColorScheme, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppWidthContext, AppearanceContext } from "../../context/appearance";
import { THEMES } from "../../design";

/** Gives everything inside it the theme for `choice`, and the width there is to draw in. */
export function Themed({ choice, children }) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[choice === "system" ? systemScheme : choice];
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  const { left, right } = useSafeAreaInsets();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const barInk = theme.scheme === "dark" ? "light" : "dark";
  const ground = { backgroundColor: theme.colors.page, paddingLeft: left, paddingRight: right };

  return (
    <View
      style={[styles.fill, ground]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      <AppearanceContext value={theme}>
        <AppWidthContext value={width - left - right}>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        </AppWidthContext>
      </AppearanceContext>
    </View>
  );
}

const navigationThemeOf = ({ scheme, colors }) => ({
  ...DefaultTheme,
  dark: scheme === "dark",
  colors: {
    primary: colors.text,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.well,
    notification: colors.danger,
  },
});

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });

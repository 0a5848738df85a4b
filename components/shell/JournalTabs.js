import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumns from "lucide-react-native/icons/chart-no-axes-column";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, useAppearance } from "../../context/appearance";
import { radius, space, type } from "../../design";
import { useReminderNews } from "../../hooks/useReminderNews";
import { Icon } from "../ui";

const BAR_HEIGHT = 60;

const tab = (name, title, glyph) => ({
  name,
  options: { title, tabBarIcon: (state) => <TabGlyph glyph={glyph} {...state} /> },
});

const TABS = [
  tab("index", "Today", Sun),
  tab("dailies", "Dailies", CircleCheck),
  tab("calendar", "Calendar", CalendarDays),
  tab("stats", "Stats", ChartColumns),
];

export function JournalTabs() {
  // The tabs lie under every screen of the journal, so they are always there to hear it.
  useReminderNews();
  const styles = useStyles();
  const { colors } = useAppearance();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.muted,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    tabBarStyle: {
      height: BAR_HEIGHT + useSafeAreaInsets().bottom,
      paddingTop: space.xs,
      elevation: 0,
    },
  };
  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map((screen) => (
        <Tabs.Screen key={screen.name} {...screen} />
      ))}
    </Tabs>
  );
}

function TabGlyph({ glyph, color, focused }) {
  const styles = useStyles();
  return (
    <>
      {focused && <View style={styles.mark} />}
      <Icon glyph={glyph} size={22} color={color} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  label: { ...type.tab, fontWeight: "normal" },
  mark: {
    backgroundColor: colors.text,
    borderRadius: radius.pill,
    height: 2,
    position: "absolute",
    top: -5,
    width: 20,
  },
}));

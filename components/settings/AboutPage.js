import Constants from "expo-constants";
import { router } from "expo-router";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Icon, Mark, Page, PageHeader, Row, Rows, Text } from "../ui";

const CREDITS = [
  {
    title: "Map",
    detail: "Made with Natural Earth, in the public domain",
    url: "https://www.naturalearthdata.com",
  },
  {
    title: "Town names",
    detail: "From GeoNames, under CC BY 4.0",
    url: "https://www.geonames.org",
  },
  {
    title: "Typeface",
    detail: "Inter, under the SIL Open Font License",
    url: "https://rsms.me/inter",
  },
  { title: "Icons", detail: "Lucide, under the ISC License", url: "https://lucide.dev" },
  {
    title: "Built with",
    detail: "React Native, Expo, SQLite and other open-source work",
    url: "https://expo.dev",
  },
];

export function AboutPage() {
  return (
    <Page header={<PageHeader back title="About" />}>
      <View style={styles.name}>
        <Mark size={64} />
        <Text variant="title" style={styles.title}>
          Dayhue
        </Text>
        <Text tone="second" centered>
          Give each day a colour.
        </Text>
        <Text variant="label" tone="muted" selectable>
          Version {Constants.expoConfig.version}
        </Text>
      </View>
      <Rows title="With thanks">
        {CREDITS.map(({ url, ...credit }) => (
          <Row
            key={credit.title}
            role="link"
            end={<Icon glyph={ArrowUpRight} size={18} tone="muted" />}
            onPress={() => router.navigate(url)}
            {...credit}
          />
        ))}
      </Rows>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: "center", gap: space.xs, paddingVertical: space.xl },
  title: { marginTop: space.md },
});

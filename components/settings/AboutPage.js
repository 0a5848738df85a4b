import Constants from "expo-constants";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Mark, Page, PageHeader, Row, Rows, Text } from "../ui";

const CREDITS = [
  { title: "Map", detail: "Made with Natural Earth, in the public domain" },
  { title: "Town names", detail: "From GeoNames (geonames.org), under CC BY 4.0" },
  { title: "Typeface", detail: "Inter, under the SIL Open Font License" },
  { title: "Icons", detail: "Lucide, under the ISC License" },
  { title: "Built with", detail: "React Native, Expo, SQLite and other open-source work" },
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
        {CREDITS.map((credit) => (
          <Row key={credit.title} {...credit} />
        ))}
      </Rows>
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { alignItems: "center", gap: space.xs, paddingVertical: space.xl },
  title: { marginTop: space.md },
});

import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Meter, Text } from "../ui";

export function RatedProgress({ rated, needed }) {
  return (
    <View style={styles.progress}>
      <Meter share={rated / needed} label="Days rated" />
      <Text variant="label" tone="second" centered>
        {`${rated} of ${needed} days rated`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: "stretch", gap: space.sm } });

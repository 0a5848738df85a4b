import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { radius } from "../../design";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

/** A whole number between minus and plus. For the `label` "times a day": "More times a day". */
export function Counter({ label, value, least, most = Infinity, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.counter}>
      <RoundButton
        bare
        icon={Minus}
        label={`Fewer ${label}`}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="card" centered tabular aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <RoundButton
        bare
        icon={Plus}
        label={`More ${label}`}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  counter: {
    alignItems: "center",
    backgroundColor: colors.well,
    borderRadius: radius.md,
    flexDirection: "row",
  },
  value: { minWidth: 24 },
}));

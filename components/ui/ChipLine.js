import { ScrollView } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { space } from "../../design";

/** Chips on one line, which scrolls from one edge of the screen to the other. */
export function ChipLine(props) {
  const { margin } = usePageWidths();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -margin }}
      contentContainerStyle={{ flexGrow: 1, gap: space.sm, paddingHorizontal: margin }}
      {...props}
    />
  );
}

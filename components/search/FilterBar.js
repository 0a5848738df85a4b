import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { space } from "../../design";
import { asksNothing } from "../../domain/search/filters";
import { counted } from "../../domain/text";
import { Chip, ChipLine } from "../ui";
import {
  DatesFilterSheet,
  PlaceFilterSheet,
  RatingFilterSheet,
  TagFilterSheet,
} from "./filterSheets";

const SHEETS = {
  Tags: TagFilterSheet,
  Place: PlaceFilterSheet,
  Rating: RatingFilterSheet,
  Dates: DatesFilterSheet,
};

/** The ways to narrow a search. A sheet hides the results, so it tells how many there are. */
export function FilterBar({ filters, choices, results, onChange }) {
  const [title, setTitle] = useState(null);
  const OpenSheet = SHEETS[title];
  return (
    <>
      <Openers onOpen={setTitle} />
      {OpenSheet && choices && results && (
        <OpenSheet
          {...choices}
          filters={filters}
          title={title}
          subtitle={
            asksNothing(results.filters)
              ? "Choose what to look for"
              : `${counted(results.total, "day")} found`
          }
          onChange={onChange}
          onClose={() => setTitle(null)}
        />
      )}
    </>
  );
}

// They share one line, which scrolls when large text needs more.
const Openers = memo(function Openers({ onOpen }) {
  const isCrowded = useIsCrowded();
  return (
    <ChipLine>
      {Object.keys(SHEETS).map((title) => (
        <Chip
          key={title}
          title={title}
          endIcon={ChevronDown}
          onPress={() => onOpen(title)}
          style={!isCrowded && styles.opener}
        />
      ))}
    </ChipLine>
  );
});

const styles = StyleSheet.create({
  opener: { flexGrow: 1, gap: 2, justifyContent: "center", paddingHorizontal: space.xs },
});

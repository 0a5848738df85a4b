import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, useState } from "react";
import { ScrollView } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { space } from "../../design";
import { counted } from "../../domain/text";
import { Chip } from "../ui";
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
      <Openers bookmarked={filters.bookmarked} onChange={onChange} onOpen={setTitle} />
      {OpenSheet && choices && (
        <OpenSheet
          {...choices}
          filters={filters}
          title={title}
          subtitle={
            results?.isAsked
              ? `${counted(results.days.length, "day")} found`
              : "Choose what to look for"
          }
          onChange={onChange}
          onClose={() => setTitle(null)}
        />
      )}
    </>
  );
}

const Openers = memo(function Openers({ bookmarked, onChange, onOpen }) {
  const { margin } = usePageWidths();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -margin }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: margin }}
    >
      <Chip
        icon={Bookmark}
        title="Bookmarks"
        checked={bookmarked}
        onPress={() => onChange({ bookmarked: !bookmarked })}
      />
      {Object.keys(SHEETS).map((title) => (
        <Chip key={title} title={title} endIcon={ChevronDown} onPress={() => onOpen(title)} />
      ))}
    </ScrollView>
  );
});

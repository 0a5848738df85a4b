import Bookmark from "lucide-react-native/icons/bookmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { StyleSheet, View } from "react-native";
import { asksNothing, filtersOf } from "../../domain/search/filters";
import { suggestFilters } from "../../domain/search/words";
import { Button, Chip, Chips, EmptyNotice } from "../ui";

/** Stands in for the list before anything is asked, and when no day passes. */
export function NoResults({ filters, choices, onChange }) {
  const suggestions = suggestFilters(filters, choices);
  const hasFilters = !asksNothing({ ...filters, text: "" });
  const notice = noticeFor(filters, hasFilters);

  return (
    <View aria-live="polite">
      <EmptyNotice {...notice}>
        {hasFilters ? (
          <Button
            kind="second"
            title="Clear filters"
            onPress={() => onChange(filtersOf({ text: filters.text }))}
          />
        ) : (
          suggestions.length > 0 && (
            <Chips style={styles.suggestions}>
              {suggestions.map(({ key, title, color, change }) => (
                <Chip
                  key={key}
                  title={title}
                  dot={color}
                  icon={color ? null : MapPin}
                  onPress={() => onChange(change)}
                />
              ))}
            </Chips>
          )
        )}
      </EmptyNotice>
    </View>
  );
}

function noticeFor(filters, hasFilters) {
  if (asksNothing(filters)) {
    return {
      icon: Search,
      title: "Find a day",
      message: "Type a word that you wrote, or look by tag, place, rating or date.",
    };
  }
  if (filters.bookmarked && asksNothing({ ...filters, bookmarked: false })) {
    return {
      icon: Bookmark,
      title: "No bookmarks yet",
      message: "Tap the bookmark on a day worth keeping, and it will wait for you here.",
    };
  }
  return {
    icon: SearchX,
    title: "No days found",
    message: hasFilters
      ? "No day fits all of that. Try taking a filter off."
      : "None of your notes has that. Try fewer words, or part of one.",
  };
}

const styles = StyleSheet.create({
  suggestions: { alignSelf: "stretch", justifyContent: "center" },
});

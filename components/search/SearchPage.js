import { useLocalSearchParams } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { asksNothing, filtersOf } from "../../domain/search/filters";
import { useSearch } from "../../hooks/useSearch";
import { BackButton, NotFoundPage, Page, ToggleButton } from "../ui";
import { FilterBar } from "./FilterBar";
import { ResultList } from "./ResultList";
import { SearchBox } from "./SearchBox";

export function SearchPage() {
  const params = useLocalSearchParams();
  const linked = filtersOf(params);
  return linked ? <Search key={JSON.stringify(params)} linked={linked} /> : <NotFoundPage />;
}

function Search({ linked }) {
  const { filters, choices, active, results, change, lookAt } = useSearch(linked);
  if (active === null) return <NotFoundPage />;

  const header = (
    <>
      <View style={styles.line}>
        <BackButton />
        <SearchBox
          text={filters.text}
          autoFocus={asksNothing(linked)}
          onChange={(text) => change({ text })}
        />
        <ToggleButton
          icon={Bookmark}
          label="Bookmarks"
          isOn={filters.bookmarked}
          onPress={() => change({ bookmarked: !filters.bookmarked })}
        />
      </View>
      <FilterBar filters={filters} choices={choices} results={results} onChange={change} />
    </>
  );

  return (
    <Page header={header} scrolls={false}>
      {active && (
        <ResultList
          results={results}
          active={active}
          choices={choices}
          onChange={change}
          onLookAt={lookAt}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "center", flexDirection: "row", gap: space.sm },
});

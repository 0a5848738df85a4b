import { useLocalSearchParams } from "expo-router";
import { asksNothing, filtersOf } from "../../domain/search/filters";
import { useSearch } from "../../hooks/useSearch";
import { NotFoundPage, Page } from "../ui";
import { ActiveFilters } from "./ActiveFilters";
import { FilterBar } from "./FilterBar";
import { NoResults } from "./NoResults";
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
      <SearchBox
        text={filters.text}
        autoFocus={asksNothing(linked)}
        onChange={(text) => change({ text })}
      />
      <FilterBar filters={filters} choices={choices} results={results} onChange={change} />
    </>
  );

  return (
    <Page header={header} scrolls={false}>
      {results && active && (
        <ResultList
          filters={filters}
          results={results}
          header={<ActiveFilters active={active} onChange={change} />}
          whenEmpty={
            <NoResults
              isAsked={results.isAsked}
              filters={filters}
              choices={choices}
              onChange={change}
            />
          }
          onLookAt={lookAt}
        />
      )}
    </Page>
  );
}

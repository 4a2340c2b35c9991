import { useState, type ReactNode } from "react";
import { useCatalog, type CatalogApp } from "../../../Api/catalog.ts";
import { loadNextPage, PagingFooter } from "../../../Components/PagingFooter.tsx";
import { useDebouncedValue } from "../../../Components/useDebouncedValue.ts";
import { AppList } from "./AppList.tsx";

type Props = { renderRow: (app: CatalogApp) => ReactNode; emptyState: ReactNode };

/** The catalog, searched and paged by the server. */
export function CatalogList({ renderRow, emptyState }: Props): ReactNode {
  const [search, setSearch] = useState("");
  const appliedSearch = useDebouncedValue(search.trim() || undefined);
  const catalog = useCatalog(appliedSearch);
  // An empty placeholder belongs to the previous search and says nothing about this one.
  const apps = catalog.isPlaceholderData && catalog.data?.length === 0 ? undefined : catalog.data;
  return (
    <AppList
      query={catalog}
      items={apps}
      renderRow={renderRow}
      search={search}
      onSearchChange={setSearch}
      isFiltered={appliedSearch !== undefined}
      emptyState={emptyState}
      footer={<PagingFooter query={catalog} />}
      onEndReached={() => loadNextPage(catalog)}
    />
  );
}

import { useState, type ReactNode } from "react";
import { useKnownApps } from "../../../../../Api/kiosk.ts";
import { EmptyState } from "../../../../../Components/EmptyState.tsx";
import { IconTile } from "../../../../../Components/IconTile.tsx";
import { InitialTile } from "../../../../../Components/InitialTile.tsx";
import { ListRow } from "../../../../../Components/ListRow.tsx";
import { PagingFooter } from "../../../../../Components/PagingFooter.tsx";
import { SearchSheet } from "../../../../../Components/SearchSheet.tsx";
import { SkeletonRows } from "../../../../../Components/Skeleton.tsx";
import { useDebouncedValue } from "../../../../../Components/useDebouncedValue.ts";
import { isPackageName } from "../../../../../Model/Apps/packageName.ts";
import { MAX_SEARCH_LENGTH } from "../../../../../Model/Text/searchText.ts";
import { normalizeTypedText } from "../../../../../Model/Text/typedText.ts";
import { QueryErrorState } from "../../../QueryStates.tsx";

type Props = { addedPackageNames: string[]; onPick: (packageName: string) => void; onClose: () => void };

/** One field searches the known apps and takes the package name of any other. */
export function AppPickerSheet({ addedPackageNames, onPick, onClose }: Props): ReactNode {
  const [searchText, setSearchText] = useState("");
  const typedText = normalizeTypedText(searchText).trim();
  const knownApps = useKnownApps(useDebouncedValue(typedText || undefined));
  const apps = knownApps.data;
  const isUnknownPackage = isPackageName(typedText) && !apps?.some(({ packageName }) => packageName === typedText);

  const getRowProps = (packageName: string) => ({
    disabledReason: addedPackageNames.includes(packageName) ? "Already added" : null,
    onPress: () => onPick(packageName),
  });
  return (
    <SearchSheet
      title="Kiosk app"
      placeholder="App or package name"
      value={searchText}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={setSearchText}
      onClose={onClose}
    >
      {apps?.map(({ packageName, label }) => (
        <ListRow
          key={packageName}
          leading={<InitialTile label={label} />}
          title={label}
          description={packageName}
          {...getRowProps(packageName)}
        />
      ))}
      <PagingFooter query={knownApps} />
      {isUnknownPackage && (
        <ListRow
          leading={<IconTile icon="plus" />}
          title="Use this package name"
          description={`${typedText}\nNot a known app. Check its spelling and letter case.`}
          {...getRowProps(typedText)}
        />
      )}
      {apps?.length === 0 && !isUnknownPackage && (
        <EmptyState
          compact
          icon="magnify"
          tone="neutral"
          title="No results"
          message="To add an app that isn’t in the catalog or on a device, type its full package name, such as com.example.app."
        />
      )}
      {apps === undefined &&
        (knownApps.isError ? <QueryErrorState query={knownApps} compact /> : <SkeletonRows label="Loading apps" />)}
    </SearchSheet>
  );
}

import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, type Theme } from "../Model/theme.ts";
import { SearchBar } from "./SearchBar.tsx";
import { Sheet } from "./Sheet.tsx";
import { useStyles } from "./useTheme.ts";

type Props = ComponentProps<typeof SearchBar> & { title: string; onClose: () => void; children: ReactNode };

/** A sheet with a search field above its rows. It is open while it is mounted. */
export function SearchSheet({ title, onClose, children, ...searchProps }: Props): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Sheet visible onClose={onClose} title={title} flush>
      <View style={styles.search}>
        <SearchBar {...searchProps} />
      </View>
      <View style={styles.results}>{children}</View>
    </Sheet>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    search: {
      marginHorizontal: 14,
      marginBottom: spacing.sm,
      borderWidth: 1,
      borderColor: theme.outline,
      borderRadius: radii.pill,
    },
    // Limits how far the search field moves while the results narrow.
    results: { minHeight: 280 },
  });

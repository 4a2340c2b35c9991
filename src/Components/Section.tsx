import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Card } from "./Card.tsx";

type Props = {
  title: string;
  /** An explanation below the card. */
  footnote?: string;
  /** For content other than rows: inner padding instead of dividers. */
  padded?: boolean;
  children: ReactNode;
};

export function Section({ title, footnote, padded, children }: Props): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      <Card divided={!padded} padded={padded}>
        {children}
      </Card>
      {footnote ? (
        <AppText variant="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

/** `spaced` adds the gap above, for a parent that sets none, such as a list. */
export function SectionTitle({ title, spaced }: { title: string; spaced?: boolean }): ReactNode {
  return (
    <AppText variant="label" color="primary" role="heading" style={[styles.title, spaced && styles.spaced]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: 6 },
  spaced: { marginTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: 6 },
});

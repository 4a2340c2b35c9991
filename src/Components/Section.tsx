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

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <AppText variant="label" color="primary" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: 6 },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: 6 },
});

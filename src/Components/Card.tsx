import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radii, spacing, type Theme } from "../Model/theme.ts";
import { useStyles } from "./useTheme.ts";

type CardProps = {
  /** Adds inner padding and gaps, for content other than rows. */
  padded?: boolean;
  /** Draws a divider between the direct children. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ padded, divided, style, children }: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, padded && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}

type CardSegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** Wraps one row of a virtualized list, so that consecutive rows look like one divided card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { backgroundColor: theme.surface, borderRadius: radii.card, overflow: "hidden" },
    padded: { padding: 14, gap: spacing.sm },
    divider: { height: 1, backgroundColor: theme.divider },
    squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  });

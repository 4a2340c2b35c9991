import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { spacing, TOUCH_TARGET_SIZE } from "../../../Model/theme.ts";

type Props = {
  /** A 64 dp logo or icon tile. */
  emblem: ReactNode;
  title: string;
  message: ReactNode;
  onBack?: () => void;
  /** Adds Sign out to the top bar, which keeps the footer short above the keyboard. */
  onSignOut?: () => void;
  /** A failure of the footer's action. It shows in the footer, where the keyboard cannot cover it. */
  error?: string | null;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of the steps that lead into the console. */
export function SetupScreen({ emblem, title, message, onBack, onSignOut, error, footer, children }: Props): ReactNode {
  return (
    <Screen
      scroll
      plainFooter
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          {footer}
        </>
      }
    >
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" label="Back" color="onSurface" onPress={onBack} />}
        {onSignOut && <Button variant="text" label="Sign out" onPress={onSignOut} style={styles.signOut} />}
      </View>
      <View style={styles.content}>
        {emblem}
        <View style={styles.texts}>
          <AppText variant="tabTitle" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET_SIZE, flexDirection: "row", marginTop: 6, marginHorizontal: -spacing.sm },
  signOut: { marginLeft: "auto" },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  texts: { gap: 6 },
});

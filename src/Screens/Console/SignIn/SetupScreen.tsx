import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { spacing, TOUCH_TARGET_SIZE } from "../../../Model/theme.ts";

type Props = {
  /** A 64 dp logo or icon tile. */
  emblem: ReactNode;
  title: string;
  message: ReactNode;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of the steps that lead into the console. */
export function SetupScreen({ emblem, title, message, onBack, footer, children }: Props): ReactNode {
  return (
    <Screen scroll plainFooter footer={footer}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" label="Back" color="onSurface" onPress={onBack} />}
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
  bar: { height: TOUCH_TARGET_SIZE, marginTop: 6, marginLeft: -spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xs },
  texts: { gap: 6 },
});

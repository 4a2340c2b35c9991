import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../Components/AppText.tsx";
import { Card } from "../../Components/Card.tsx";
import { Icon } from "../../Components/Icon.tsx";
import { IconTile } from "../../Components/IconTile.tsx";
import { Screen } from "../../Components/Screen.tsx";
import { SectionTitle } from "../../Components/Section.tsx";
import { Touchable } from "../../Components/Touchable.tsx";
import type { IconName } from "../../Model/iconName.ts";
import { useSettingsStore, type AppMode } from "../../Model/settingsStore.ts";
import { spacing } from "../../Model/theme.ts";
import { FleetIllustration } from "./FleetIllustration.tsx";

const MODES: { mode: AppMode; icon: IconName; title: string; description: string }[] = [
  {
    mode: "console",
    icon: "view-dashboard-outline",
    title: "Console",
    description: "Sign in as an administrator to manage your devices.",
  },
  {
    mode: "agent",
    icon: "cellphone-lock",
    title: "Agent",
    description: "Enroll this device so that your organization can manage it.",
  },
];

export function ModeChoiceScreen(): ReactNode {
  const setMode = useSettingsStore((settings) => settings.setMode);
  return (
    <Screen scroll>
      <View style={styles.hero}>
        <FleetIllustration />
        <AppText variant="tabTitle" role="heading" centered style={styles.name}>
          Tetherline
        </AppText>
        <AppText color="onSurfaceVariant" centered>
          Every Android device, within reach.
        </AppText>
      </View>
      <SectionTitle title="How will you use this device?" />
      {MODES.map(({ mode, icon, title, description }) => (
        <Card key={mode}>
          <Touchable label={`${title}, ${description}`} onPress={() => setMode(mode)} style={styles.option}>
            <IconTile icon={icon} size={52} />
            <View style={styles.optionTexts}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText variant="secondary">{description}</AppText>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.lg },
  name: { marginTop: spacing.lg, marginBottom: spacing.xs, fontSize: 34, lineHeight: 42 },
  option: { flexDirection: "row", alignItems: "center", gap: 14, padding: spacing.lg },
  optionTexts: { flex: 1, gap: 2 },
});

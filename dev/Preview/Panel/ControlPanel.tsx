import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../../src/Components/Icon.tsx";
import { ScreenHeader } from "../../../src/Components/ScreenHeader.tsx";
import { Touchable } from "../../../src/Components/Touchable.tsx";
import { darkTheme, radii, spacing, TOUCH_TARGET_SIZE } from "../../../src/Model/theme.ts";
import { host } from "../host.ts";
import { closePanel, openPanel, usePanelStore } from "../panelStore.ts";
import { CameraSection } from "./CameraSection.tsx";
import { HardwareSection } from "./HardwareSection.tsx";
import { LocationSection } from "./LocationSection.tsx";
import { NotificationsSection } from "./NotificationsSection.tsx";
import { PermissionsSection } from "./PermissionsSection.tsx";
import type { SectionProps } from "./SectionProps.ts";
import { SecuritySection } from "./SecuritySection.tsx";

/** Changes the simulated device as its user, Android or the world would. Each facility has one section. */
export function ControlPanel({ device }: SectionProps): ReactNode {
  const isOpen = usePanelStore((panel) => panel.isOpen);
  const insets = useSafeAreaInsets();

  // Tests open the panel through `PreviewControls`, so the handle is in no screenshot.
  if (!isOpen) return host.isAutomated ? null : <Handle />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <ScreenHeader title="Simulated device" closeLabel="Close simulated device" onBack={closePanel} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.sections, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        <CameraSection />
        <SecuritySection device={device} />
        <HardwareSection device={device} />
        <LocationSection device={device} />
        <PermissionsSection device={device} />
        <NotificationsSection device={device} />
      </ScrollView>
    </View>
  );
}

function Handle(): ReactNode {
  return (
    <View style={styles.handle}>
      <Touchable label="Open simulated device" onPress={openPanel} hitSlop={{ left: 24 }} style={styles.handleButton}>
        <Icon name="cellphone-cog" size={16} color="onInverseSurface" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: darkTheme.background },
  sections: { gap: spacing.sm, paddingHorizontal: spacing.md },
  handle: {
    position: "absolute",
    top: "38%",
    right: 0,
    borderTopLeftRadius: radii.chip,
    borderBottomLeftRadius: radii.chip,
    backgroundColor: darkTheme.inverseSurface,
    opacity: 0.8,
  },
  handleButton: { width: 24, height: TOUCH_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});

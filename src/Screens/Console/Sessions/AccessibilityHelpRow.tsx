import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import type { IconName } from "../../../Model/iconName.ts";
import { spacing } from "../../../Model/theme.ts";

const STEPS: { icon: IconName; text: string }[] = [
  { icon: "numeric-1-circle", text: "Open Tetherline on the device." },
  { icon: "numeric-2-circle", text: "Tap Grant beside “Accessibility service is off”, then Grant again." },
  { icon: "numeric-3-circle", text: "Turn on “Tetherline remote support”." },
];

/** For a device whose accessibility service is off: the steps that an administrator can read out to its user. */
export function AccessibilityHelpRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="help-circle-outline"
        iconColor="primary"
        title="How to turn on the accessibility service"
        chevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title="Turn on the accessibility service"
        subtitle="Android lets only the device user do this."
        footer={<Button variant="tonal" label="Done" onPress={closeSheet} />}
      >
        {STEPS.map(({ icon, text }) => (
          <View key={icon} style={styles.step}>
            <Icon name={icon} size={28} color="primary" />
            <AppText style={styles.stepText}>{text}</AppText>
          </View>
        ))}
        <Notice message="If the switch is greyed out, open Tetherline’s App info and choose “Allow restricted settings” in its menu first." />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stepText: { flex: 1 },
});

import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TokenSecret } from "../../../Api/issuedTokenStorage.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { BulletPoint } from "../../../Components/BulletPoint.tsx";
import { Button } from "../../../Components/Button.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { radii, spacing, typeScale, type Theme } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

const LIMITS = [
  "Be rebooted from the console",
  "Be wiped, on Android 14 or later",
  "Block the camera or USB file transfer",
  "Enforce a passcode length",
  "Run as a kiosk",
  "Install apps without its user’s approval",
];

/** Explains what Android grants only to a device owner, and both ways to become one. */
export function FullManagementRow({ secret }: { secret: TokenSecret }): ReactNode {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon="shield-star-outline"
        title="Full management"
        description="For reboot, wipe, kiosk and hardware rules"
        chevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={closeSheet}
        title="Full management"
        footer={<Button variant="tonal" label="Done" onPress={closeSheet} />}
      >
        <View style={styles.block}>
          <AppText color="onSurfaceVariant">A device that isn’t fully managed can’t:</AppText>
          {LIMITS.map((limit) => (
            <BulletPoint key={limit} icon="close" iconColor="error" text={limit} />
          ))}
        </View>
        <View style={styles.block}>
          <AppText variant="rowTitle" role="heading">
            After a factory reset
          </AppText>
          <AppText color="onSurfaceVariant">
            {secret.provisioningQrPayload
              ? "Choose Factory reset above the QR code, and scan that code on the device’s welcome screen."
              : "This needs a download address for the Tetherline app. Ask whoever runs your server to set one."}
          </AppText>
        </View>
        <View style={styles.block}>
          <AppText variant="rowTitle" role="heading">
            Or with a computer
          </AppText>
          <AppText color="onSurfaceVariant">
            Install Tetherline on a device that has no accounts, connect it by USB, run this, then enroll it as usual.
          </AppText>
          <ShellCommand command={`adb shell dpm set-device-owner ${secret.deviceAdminComponent}`} />
        </View>
      </Sheet>
    </>
  );
}

function ShellCommand({ command }: { command: string }): ReactNode {
  const { clipboard, haptics } = useServices();
  const styles = useStyles(createStyles);
  // A sheet covers toasts, so the button itself confirms.
  const [isCopied, setIsCopied] = useState(false);
  const copyCommand = async () => {
    await clipboard.writeText(command);
    haptics.signalSuccess();
    setIsCopied(true);
  };
  return (
    <View style={styles.command}>
      <AppText variant="secondary" color="onSurface" selectable style={styles.commandText}>
        {command}
      </AppText>
      <IconButton
        icon={isCopied ? "check" : "content-copy"}
        color={isCopied ? "success" : "primary"}
        label={isCopied ? "Command copied" : "Copy command"}
        onPress={copyCommand}
      />
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    block: { gap: 6 },
    command: {
      flexDirection: "row",
      alignItems: "center",
      marginTop: spacing.xs,
      paddingLeft: spacing.md,
      borderRadius: radii.tile,
      backgroundColor: theme.background,
    },
    commandText: { flex: 1, minWidth: 0, paddingVertical: spacing.md, fontFamily: typeScale.code.fontFamily },
  });

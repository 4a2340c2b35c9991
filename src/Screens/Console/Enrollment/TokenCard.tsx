import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { useMembership } from "../../../Api/account.ts";
import type { TokenSecret } from "../../../Api/issuedTokenStorage.ts";
import { useSession } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { SegmentedControl } from "../../../Components/SegmentedControl.tsx";
import { Skeleton, SkeletonGroup } from "../../../Components/Skeleton.tsx";
import { useStyles, useTheme } from "../../../Components/useTheme.ts";
import { useToast } from "../../../Components/useToast.ts";
import { formatEnrollmentCode } from "../../../Model/Enrollment/enrollmentCode.ts";
import { encodeEnrollmentQr } from "../../../Model/Enrollment/enrollmentQr.ts";
import { formatServerAddress } from "../../../Model/serverAddress.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";

export type EnrollmentMethod = "app" | "factoryReset";

const METHOD_OPTIONS: { value: EnrollmentMethod; label: string }[] = [
  { value: "app", label: "Device in use" },
  { value: "factoryReset", label: "Factory reset" },
];
const QR_SIZE = 208;
/** A provisioning code has more than twice as many modules on a side. */
const MAX_PROVISIONING_QR_SIZE = 300;
/** The page margin, the card's padding and the quiet zone, on both sides. */
const QR_HORIZONTAL_MARGIN = 84;

type Props = {
  secret: TokenSecret;
  validity: string;
  method: EnrollmentMethod;
  onChangeMethod: (method: EnrollmentMethod) => void;
};

export function TokenCard({ secret, validity, method, onChangeMethod }: Props): ReactNode {
  const { clipboard, textSharing } = useServices();
  const { serverUrl } = useSession();
  const { organization } = useMembership();
  const { width } = useWindowDimensions();
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const toast = useToast();
  const codeText = formatEnrollmentCode(secret.code);
  const provisioningPayload = method === "factoryReset" ? secret.provisioningQrPayload : null;

  const copyCode = async () => {
    await clipboard.writeText(codeText);
    toast.showSuccess("Token copied");
  };
  const shareInstructions = () =>
    textSharing.shareText(
      [
        `To enroll your device with ${organization.name}, open Tetherline on it, choose Agent and enter:`,
        `Server address: ${formatServerAddress(serverUrl)}`,
        `Token: ${codeText}`,
        "The token works once, within 24 hours of its creation.",
      ].join("\n"),
    );

  return (
    <Card padded style={styles.card}>
      {secret.provisioningQrPayload !== null && (
        <SegmentedControl label="Kind of device" options={METHOD_OPTIONS} value={method} onChange={onChangeMethod} />
      )}
      <View style={styles.content}>
        <View
          accessible
          role="img"
          aria-label={provisioningPayload ? "QR code for a factory-reset device" : "Enrollment QR code"}
          style={styles.quietZone}
        >
          <QRCode
            value={provisioningPayload ?? encodeEnrollmentQr({ serverUrl, code: secret.code })}
            size={provisioningPayload ? Math.min(MAX_PROVISIONING_QR_SIZE, width - QR_HORIZONTAL_MARGIN) : QR_SIZE}
            ecl={provisioningPayload ? "L" : "M"}
            color={theme.qrForeground}
            backgroundColor={theme.qrBackground}
          />
        </View>
        {!provisioningPayload && (
          <AppText variant="code" compact selectable aria-label={`Token ${[...secret.code].join(" ")}`}>
            {codeText}
          </AppText>
        )}
        <AppText variant="secondary" centered>
          {validity}
        </AppText>
        {!provisioningPayload && (
          <View style={styles.buttons}>
            <Button variant="tonal" icon="content-copy" label="Copy" onPress={copyCode} />
            <Button variant="tonal" icon="share-variant-outline" label="Share" onPress={shareInstructions} />
          </View>
        )}
      </View>
    </Card>
  );
}

export function TokenCardSkeleton(): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <SkeletonGroup label="Loading the token">
      <Card padded style={styles.skeleton}>
        <Skeleton width={QR_SIZE} height={QR_SIZE} radius={radii.tile} />
        <Skeleton width={180} height={28} />
        <Skeleton width={200} />
      </Card>
    </SkeletonGroup>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: { gap: theme.isDark ? 14 : spacing.sm },
    content: { alignItems: "center", paddingBottom: spacing.xs },
    quietZone: {
      marginBottom: theme.isDark ? spacing.md : 0,
      padding: spacing.lg,
      borderRadius: radii.tile,
      backgroundColor: theme.qrBackground,
    },
    buttons: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.lg },
    skeleton: { alignItems: "center", gap: spacing.lg, paddingVertical: 30 },
  });

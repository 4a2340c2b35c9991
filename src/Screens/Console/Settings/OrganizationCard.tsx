import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../Api/account.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Card } from "../../../Components/Card.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatDate } from "../../../Model/Text/formatTime.ts";

export function OrganizationCard(): ReactNode {
  const { organization } = useMembership();
  const now = useNow();
  return (
    <Card padded style={styles.card}>
      <IconTile icon="domain" size={56} />
      <View style={styles.texts}>
        <AppText variant="screenTitle">{organization.name}</AppText>
        <AppText variant="secondary">Created on {formatDate(organization.createdAt, now)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
});

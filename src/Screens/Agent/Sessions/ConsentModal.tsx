import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import type { ConsentPrompt } from "../../../Agent/Sessions/consentPrompt.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { Card } from "../../../Components/Card.tsx";
import { CountdownRing } from "../../../Components/CountdownRing.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { SECOND_MS } from "../../../Model/formatTime.ts";
import { CONSENT_TIMEOUT_MS } from "../../../Model/sessionText.ts";
import { spacing } from "../../../Model/theme.ts";
import { useOrganizationName } from "../AgentContext.ts";
import { useIsCompactHeight } from "../../../Components/Illustration.tsx";
import { PointRow } from "../PointRow.tsx";
import { useConsentPrompt } from "./useConsentPrompt.ts";

/** Covers whatever the agent shows while an administrator waits for an answer. Android Back denies. */
export function ConsentModal(): ReactNode {
  const prompt = useConsentPrompt();
  if (prompt === null) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => prompt.answer("denied")}>
      <ConsentContent prompt={prompt} />
    </Modal>
  );
}

function ConsentContent({ prompt }: { prompt: ConsentPrompt }): ReactNode {
  const organizationName = useOrganizationName();
  const now = useNow(SECOND_MS);
  const isCompact = useIsCompactHeight();
  return (
    <Screen
      scroll
      plainFooter
      footer={
        <>
          <AppText variant="secondary" centered>
            Without an answer, nothing is shared.
          </AppText>
          <ButtonRow>
            <Button variant="tonal" label="Deny" onPress={() => prompt.answer("denied")} />
            <Button label="Allow" onPress={() => prompt.answer("allowed")} />
          </ButtonRow>
        </>
      }
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={styles.heading}>
          <CountdownRing
            remainingMs={prompt.deadline - now}
            totalMs={CONSENT_TIMEOUT_MS}
            size={isCompact ? 104 : 120}
          />
          <AppText variant="headline" role="heading" centered style={isCompact ? styles.compactTitle : styles.title}>
            Share your screen?
          </AppText>
          <AppText color="onSurfaceVariant" centered>
            <AppText style={styles.adminEmail}>{prompt.adminEmail}</AppText> from {organizationName} wants to see and
            control this device.
          </AppText>
        </View>
        <Card divided>
          <PointRow icon="eye-outline" color="primary" text="They see everything on your screen" />
          <PointRow icon="gesture-tap" color="primary" text="They can tap and swipe for you" />
          <PointRow icon="stop-circle-outline" color="success" text="You can stop it at any time" />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingHorizontal: spacing.md },
  compactContent: { gap: spacing.md, paddingHorizontal: spacing.xs },
  heading: { alignItems: "center", gap: 6 },
  title: { marginTop: 14 },
  compactTitle: { marginTop: spacing.xs },
  adminEmail: { fontWeight: "700" },
});

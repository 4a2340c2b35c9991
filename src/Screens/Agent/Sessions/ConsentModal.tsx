import type { ReactNode } from "react";
import { Modal, StyleSheet, Text } from "react-native";
import type { ConsentPrompt } from "../../../Agent/Sessions/consentPrompt.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useStyles } from "../../../Components/useTheme.ts";
import { SECOND_MS } from "../../../Model/timeUnits.ts";
import { CONSENT_TIMEOUT_MS } from "../../../Model/Sessions/sessionText.ts";
import type { Theme } from "../../../Model/theme.ts";
import { useOrganizationName } from "../AgentContext.ts";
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
  const styles = useStyles(createStyles);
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
      <Illustration
        icon="monitor-share"
        countdown={{ remainingMs: prompt.deadline - now, totalMs: CONSENT_TIMEOUT_MS }}
        title="Share your screen?"
        message={
          <>
            <Text style={styles.adminEmail}>{prompt.adminEmail}</Text> from {organizationName} wants to see and control
            this device.
          </>
        }
      >
        <Card divided>
          <PointRow icon="eye-outline" color="primary" text="They see everything on your screen" />
          <PointRow icon="gesture-tap" color="primary" text="They can tap and swipe for you" />
          <PointRow icon="stop-circle-outline" color="success" text="You can stop it at any time" />
        </Card>
      </Illustration>
    </Screen>
  );
}

const createStyles = (theme: Theme) => StyleSheet.create({ adminEmail: { fontWeight: "700", color: theme.onSurface } });

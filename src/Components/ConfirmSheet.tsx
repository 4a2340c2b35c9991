import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { AppText } from "./AppText.tsx";
import { Button } from "./Button.tsx";
import { ButtonRow } from "./ButtonRow.tsx";
import { IconTile } from "./IconTile.tsx";
import { Notice } from "./Notice.tsx";
import { Sheet } from "./Sheet.tsx";

type Props = {
  visible: boolean;
  onClose: () => void;
  icon: IconName;
  /** Names the object: "Wipe Van 7?" */
  title: string;
  /** States the consequence. */
  message: string;
  /** The verb: "Wipe device". */
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  /** While pending, the sheet stays open, so that a failure is seen. */
  pending?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet(props: Props): ReactNode {
  const { visible, onClose, icon, title, message, destructive, pending, error, children } = props;
  const closeUnlessPending = () => {
    if (!pending) onClose();
  };
  const footer = (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <ButtonRow>
        <Button variant="tonal" label={props.cancelLabel ?? "Cancel"} onPress={onClose} disabled={pending} />
        <Button
          variant={destructive ? "destructive" : "filled"}
          label={props.confirmLabel}
          onPress={props.onConfirm}
          disabled={props.confirmDisabled}
          pending={pending}
        />
      </ButtonRow>
    </>
  );
  return (
    <Sheet visible={visible} onClose={closeUnlessPending} footer={footer}>
      <IconTile icon={icon} tone={destructive ? "error" : "primary"} size={64} />
      <View style={styles.texts}>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: 6 } });

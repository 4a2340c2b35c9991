import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { Card } from "../../../Components/Card.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { SwitchRow } from "../../../Components/SwitchRow.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useTheme } from "../../../Components/useTheme.ts";
import { describeEntry, getEntryIcon } from "../../../Model/Files/fileListing.ts";
import { getRequestedName } from "../../../Model/Files/fileOperation.ts";
import { formatByteSize, formatCount } from "../../../Model/Text/formatText.ts";
import type { ConflictChoice, NameConflict } from "./useFileActions.ts";

type Props = {
  conflict: NameConflict;
  remainingCount: number;
  onResolve: (choice: ConflictChoice, appliesToAll: boolean) => void;
};

export function ConflictSheet({ conflict, remainingCount, onResolve }: Props): ReactNode {
  const theme = useTheme();
  const now = useNow();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { request, existingEntry, localFile, canReplace } = conflict;
  const name = existingEntry?.name ?? getRequestedName(request);
  const submitChoice = (choice: ConflictChoice) => onResolve(choice, appliesToAll);
  const footer = canReplace ? (
    <>
      <ButtonRow>
        <Button variant="tonal" label="Keep both" onPress={() => submitChoice("keepBoth")} />
        <Button variant="destructive" label="Replace" onPress={() => submitChoice("replace")} />
      </ButtonRow>
      <Button variant="text" label="Cancel" onPress={() => submitChoice("cancel")} />
    </>
  ) : (
    <ButtonRow>
      <Button variant="tonal" label="Cancel" onPress={() => submitChoice("cancel")} />
      <Button label="Keep both" onPress={() => submitChoice("keepBoth")} />
    </ButtonRow>
  );

  return (
    <Sheet visible onClose={() => onResolve("cancel", true)} footer={footer}>
      <View style={styles.texts}>
        <AppText variant="headline" role="heading" numberOfLines={4}>{`${name} already exists`}</AppText>
        <AppText color="onSurfaceVariant">
          {canReplace
            ? "Replace deletes the file on the device for good. Keep both adds a number to the new name."
            : "Keep both adds a number to the new name."}
        </AppText>
      </View>
      {(existingEntry || localFile) && (
        <Card divided style={{ backgroundColor: theme.background }}>
          {existingEntry && (
            <ListRow
              {...getEntryIcon(existingEntry)}
              title="On the device"
              description={describeEntry(existingEntry, now)}
            />
          )}
          {localFile && (
            <ListRow icon="cellphone" title="From this phone" description={formatByteSize(localFile.sizeBytes)} />
          )}
        </Card>
      )}
      {remainingCount > 0 && (
        <View style={styles.switch}>
          <SwitchRow
            title={`Do the same for ${formatCount(remainingCount, "more file")}`}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ texts: { gap: 6 }, switch: { marginHorizontal: -14 } });

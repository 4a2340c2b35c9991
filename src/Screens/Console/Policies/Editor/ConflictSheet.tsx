import type { ReactNode } from "react";
import { usePolicyVersions } from "../../../../Api/policies.ts";
import type { Policy } from "../../../../Api/types.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Button } from "../../../../Components/Button.tsx";
import { Card } from "../../../../Components/Card.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { Sheet } from "../../../../Components/Sheet.tsx";
import { useTheme } from "../../../../Components/useTheme.ts";
import { formatList } from "../../../../Model/Text/formatText.ts";
import {
  listChangedFields,
  listConflictingFields,
  toComparedInput,
  toPolicyInput,
} from "../../../../Model/Policies/policyDraft.ts";
import { POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";
import { ChangeList } from "../ChangeList.tsx";
import type { PolicyDraft } from "./usePolicyDraft.ts";

type Props = { latest: Policy; draft: PolicyDraft; onKeep: () => void; onDiscard: () => void; onClose: () => void };

/** Shows what was saved since the draft started, beside the draft's own changes. */
export function ConflictSheet({ latest, draft, onKeep, onDiscard, onClose }: Props): ReactNode {
  const versions = usePolicyVersions(latest.id).data ?? [];
  const newVersions = versions.filter(({ version }) => version > draft.base.version);
  const authors = formatList([...new Set(newVersions.map(({ authorEmail }) => authorEmail))]);
  const base = toPolicyInput(draft.base);
  const saved = toComparedInput({
    settings: latest,
    isPinChanged: newVersions.some((version) => version.isPinChanged),
  });
  const conflictingLabels = listConflictingFields(base, draft.values, saved).map(
    (name) => `“${POLICY_FIELDS[name].label}”`,
  );
  return (
    <Sheet
      visible
      onClose={onClose}
      footer={
        <>
          <Button label="Combine and review" onPress={onKeep} />
          <Button variant="destructiveText" label="Discard my changes" onPress={onDiscard} />
        </>
      }
      title="This policy has changed"
      subtitle={`${authors || "An administrator"} saved version ${latest.version} while you were editing.`}
    >
      {conflictingLabels.length > 0 ? (
        <Notice
          tone="warning"
          message={`You both changed ${formatList(conflictingLabels)}. Combining uses your choice there and keeps their other changes.`}
        />
      ) : (
        <Notice message="Combining keeps their changes and adds yours. You review the result before saving." />
      )}
      <ChangeGroup title="Their changes">
        {listChangedFields(base, saved).length > 0 ? (
          <ChangeList before={base} after={saved} />
        ) : (
          <AppText color="onSurfaceVariant">No setting on this screen is different.</AppText>
        )}
      </ChangeGroup>
      <ChangeGroup title="Your changes">
        <ChangeList before={base} after={draft.values} />
      </ChangeGroup>
    </Sheet>
  );
}

function ChangeGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const theme = useTheme();
  return (
    <Card padded style={{ backgroundColor: theme.background }}>
      <AppText variant="label" color="onSurfaceVariant" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

import type { ReactNode } from "react";
import type { EnrollmentToken } from "../../../Api/enrollmentTokens.ts";
import { Card } from "../../../Components/Card.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";

/** The group and the policy that `token` applies. */
export function TokenAssignmentCard({ token }: { token: EnrollmentToken }): ReactNode {
  return (
    <Card divided>
      <ListRow icon="folder-account-outline" title={token.groupName ?? "No group"} description="Group" />
      <ListRow
        icon="shield-check-outline"
        title={token.policyName}
        description={`Policy · version ${token.policyVersion}`}
      />
    </Card>
  );
}

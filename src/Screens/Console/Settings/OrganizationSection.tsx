import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { RenameOrganizationRow } from "./RenameOrganizationRow.tsx";

export function OrganizationSection(): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  return (
    <Section title="Organization">
      <ListRow
        icon="account-multiple-outline"
        title="Administrators"
        description="Who has access, and who is invited"
        chevron
        onPress={() => navigation.navigate("Admins")}
      />
      <ListRow
        icon="history"
        title="Audit log"
        description="Who did what, and when"
        chevron
        onPress={() => navigation.navigate("AuditLog")}
      />
      <RenameOrganizationRow />
    </Section>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";

/** The entry to the groups in Settings. */
export function GroupsSection(): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  return (
    <Section title="Fleet">
      <ListRow
        icon="folder-account-outline"
        title="Groups"
        description="Sort devices by site or team"
        chevron
        onPress={() => navigation.navigate("Groups")}
      />
    </Section>
  );
}

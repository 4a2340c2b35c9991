import type { ReactNode } from "react";
import { useAccount } from "../../../Api/account.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Logo } from "../../../Components/Logo.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { Section } from "../../../Components/Section.tsx";
import { SegmentedControl } from "../../../Components/SegmentedControl.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { useSettingsStore, type ThemePreference } from "../../../Model/settingsStore.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { GroupsSection } from "../Groups/GroupsSection.tsx";
import { StaleDataNotice } from "../QueryStates.tsx";
import { AccountSection } from "./AccountSection.tsx";
import { OrganizationCard } from "./OrganizationCard.tsx";
import { OrganizationSection } from "./OrganizationSection.tsx";
import { RemoteControlSection } from "./RemoteControlSection.tsx";

const THEME_OPTIONS: { value: ThemePreference; label: string }[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  const { themePreference, setThemePreference } = useSettingsStore();
  const account = useAccount();
  return (
    <Screen scroll header={<TabHeader title="Settings" />} onRefresh={account.refetch}>
      <StaleDataNotice query={account} />
      <OrganizationCard />
      <OrganizationSection />
      <GroupsSection />
      <RemoteControlSection />
      <Section title="Theme" padded>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={themePreference} onChange={setThemePreference} />
      </Section>
      <AccountSection />
      <Section title="About">
        <ListRow leading={<Logo size={22} />} title="Tetherline" description={`Version ${appVersion}`} />
        <ListRow icon="earth" title="Map data from Natural Earth" description="Public domain · naturalearthdata.com" />
      </Section>
    </Screen>
  );
}

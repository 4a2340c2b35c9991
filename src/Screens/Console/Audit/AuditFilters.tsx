import type { ReactNode } from "react";
import { useAdmins, type Admin } from "../../../Api/admins.ts";
import type { AuditEntry, Schemas } from "../../../Api/types.ts";
import { FilterChipRow } from "../../../Components/FilterChip.tsx";
import { OptionFilter } from "../../../Components/OptionFilter.tsx";
import type { Option } from "../../../Components/OptionSheet.tsx";
import { DeviceFilter, type NamedDevice } from "./DeviceFilter.tsx";

type AuditCategory = Schemas["AuditCategory"];

export type AuditSelection = { device?: NamedDevice; adminId?: string; category?: AuditCategory };

const CATEGORIES: Record<AuditCategory, Omit<Option<AuditCategory>, "value">> = {
  commands: { label: "Commands", description: "Lock, ring, reboot and wipe" },
  devices: { label: "Devices", description: "Enrollment, groups and retirement" },
  policies: { label: "Policies", description: "Changes, compliance and kiosk mode" },
  files: { label: "Files", description: "Transfers, folders and deletions" },
  apps: { label: "Apps", description: "The catalog, installs and configuration" },
  remote: { label: "Remote sessions", description: "Requests, consent and viewing" },
  location: { label: "Location", description: "Locate and geofences" },
  organization: { label: "Organization", description: "Administrators, invites and settings" },
};

const CATEGORY_OPTIONS = Object.entries(CATEGORIES).map(([value, text]) => ({
  value: value as AuditCategory,
  ...text,
}));

/** A removed administrator is known only from the entries that they left. */
function listAdminOptions(admins: Admin[], entries: AuditEntry[]): Option<string>[] {
  const options = new Map<string, Option<string>>(admins.map(({ id, email }) => [id, { value: id, label: email }]));
  for (const { actorType, actorId, actorName } of entries) {
    if (actorType !== "admin" || actorId === null || actorName === null || options.has(actorId)) continue;
    options.set(actorId, { value: actorId, label: actorName, description: admins.length > 0 ? "Removed" : undefined });
  }
  return [...options.values()];
}

type Props = { selection: AuditSelection; onChange: (selection: AuditSelection) => void; entries: AuditEntry[] };

export function AuditFilters({ selection, onChange, entries }: Props): ReactNode {
  const admins = useAdmins().data ?? [];
  return (
    <FilterChipRow>
      <DeviceFilter value={selection.device} onChange={(device) => onChange({ ...selection, device })} />
      <OptionFilter
        label="Administrator"
        options={listAdminOptions(admins, entries)}
        value={selection.adminId}
        onChange={(adminId) => onChange({ ...selection, adminId })}
      />
      <OptionFilter
        label="Action"
        options={CATEGORY_OPTIONS}
        value={selection.category}
        onChange={(category) => onChange({ ...selection, category })}
      />
    </FilterChipRow>
  );
}

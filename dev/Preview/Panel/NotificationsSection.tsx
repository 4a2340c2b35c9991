import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ListRow } from "../../../src/Components/ListRow.tsx";
import { Section } from "../../../src/Components/Section.tsx";
import type { SectionProps } from "./SectionProps.ts";

export function NotificationsSection({ device: { store } }: SectionProps): ReactNode {
  const notices = useStore(store, (state) => state.notices);
  return (
    <Section title="Notification shade">
      {notices.length === 0 && <ListRow icon="bell-sleep-outline" title="No notifications" />}
      {notices.map(({ id, title, body }) => (
        <ListRow key={id} icon="bell-outline" title={title} description={body} />
      ))}
    </Section>
  );
}

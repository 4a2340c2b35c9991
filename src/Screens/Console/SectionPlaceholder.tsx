import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { describeError } from "../../Api/describeError.ts";
import { useIsOffline } from "../../Api/Connection/useApi.ts";
import { Button } from "../../Components/Button.tsx";
import { ListRow } from "../../Components/ListRow.tsx";
import { Section } from "../../Components/Section.tsx";
import { SkeletonRows } from "../../Components/Skeleton.tsx";

type Props = {
  title: string;
  query: Pick<UseQueryResult, "error"> & { refetch: () => Promise<unknown> };
  /** The number of skeleton rows. */
  rowCount: number;
};

/** Replaces a `Section` whose query has no data. Offline it has no button, because the screen's banner has Retry. */
export function SectionPlaceholder({ title, query, rowCount }: Props): ReactNode {
  const isOffline = useIsOffline();
  const subject = title.toLowerCase();
  return (
    <Section title={title}>
      {isOffline && <ListRow icon="cloud-off-outline" title="Not available offline" />}
      {!isOffline && query.error && (
        <ListRow
          icon="alert-circle-outline"
          iconColor="error"
          title="Couldn’t be loaded"
          description={describeError(query.error)}
          action={
            <Button
              variant="text"
              label="Retry"
              accessibilityLabel={`Retry loading ${subject}`}
              onPress={() => void query.refetch()}
            />
          }
        />
      )}
      {!isOffline && !query.error && <SkeletonRows rowCount={rowCount} label={`Loading ${subject}`} />}
    </Section>
  );
}

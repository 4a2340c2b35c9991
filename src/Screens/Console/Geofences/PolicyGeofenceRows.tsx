import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { constraints } from "../../../Api/constraints.ts";
import { useGeofences, type Geofence } from "../../../Api/geofences.ts";
import type { PolicyInput } from "../../../Api/policies.ts";
import { Divider } from "../../../Components/Card.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow, type ListRowProps } from "../../../Components/ListRow.tsx";
import { Sheet } from "../../../Components/Sheet.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { describeGeofence, GEOFENCE_ACTIONS } from "../../../Model/Location/geofenceText.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { QueryErrorState } from "../QueryStates.tsx";

const MAX_GEOFENCE_COUNT = constraints.PolicyInput.geofenceIds.maxItems;

type RowText = Pick<ListRowProps, "title" | "description" | "descriptionColor">;

const DELETED_ROW: RowText = { title: "Deleted geofence", description: "Remove it to save", descriptionColor: "error" };

/** Edits `geofenceIds` of the policy editor's form. `policyId` is undefined for a new policy. */
export function PolicyGeofenceRows({ policyId }: { policyId: string | undefined }): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const { data: geofences, isError } = useGeofences();
  const intervalMin = useWatch<PolicyInput, "locationIntervalMin">({ name: "locationIntervalMin" });
  const {
    field: { value: geofenceIds, onChange },
    fieldState: { error },
  } = useController<PolicyInput, "geofenceIds">({ name: "geofenceIds", rules: { deps: "locationIntervalMin" } });

  function findAdditionBlocker(): string | null {
    if (intervalMin === 0) return "Turn on location reporting first";
    return geofenceIds.length >= MAX_GEOFENCE_COUNT ? `A policy can have ${MAX_GEOFENCE_COUNT} geofences` : null;
  }

  return (
    <>
      {geofenceIds.map((geofenceId) => (
        <AttachedGeofenceRow
          key={geofenceId}
          geofence={geofences?.find(({ id }) => id === geofenceId)}
          fallback={
            geofences ? DELETED_ROW : { title: "Geofence", description: isError ? "Couldn’t be loaded" : "Loading…" }
          }
          onRemove={() => onChange(geofenceIds.filter((id) => id !== geofenceId))}
        />
      ))}
      <ListRow
        icon="map-marker-plus-outline"
        iconColor="primary"
        title="Add geofence"
        description={error && "A geofence above was deleted or changed. Remove it to save."}
        descriptionColor={error && "error"}
        disabledReason={findAdditionBlocker()}
        onPress={() => setIsAdding(true)}
      />
      <Sheet visible={isAdding} onClose={() => setIsAdding(false)} title="Add geofence" flush>
        <GeofenceOptions
          policyId={policyId}
          attachedIds={geofenceIds}
          onAdd={(id) => onChange([...geofenceIds, id])}
          onDone={() => setIsAdding(false)}
        />
      </Sheet>
    </>
  );
}

type AttachedRowProps = { geofence: Geofence | undefined; fallback: RowText; onRemove: () => void };

function AttachedGeofenceRow({ geofence, fallback, onRemove }: AttachedRowProps): ReactNode {
  const text = geofence ? { title: geofence.name, description: describeGeofence(geofence) } : fallback;
  return (
    <>
      <ListRow
        icon={geofence ? GEOFENCE_ACTIONS[geofence.action].icon : "map-marker-question-outline"}
        {...text}
        action={<IconButton icon="close" label={`Remove ${text.title}`} onPress={onRemove} />}
      />
      <Divider />
    </>
  );
}

type OptionsProps = {
  policyId: string | undefined;
  attachedIds: string[];
  onAdd: (geofenceId: string) => void;
  onDone: () => void;
};

function GeofenceOptions({ policyId, attachedIds, onAdd, onDone }: OptionsProps): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const query = useGeofences();
  if (!query.data) {
    return query.isError ? (
      <QueryErrorState query={query} compact />
    ) : (
      <SkeletonRows rowCount={2} label="Loading geofences" />
    );
  }
  return (
    <>
      {query.data
        .filter(({ id }) => !attachedIds.includes(id))
        .map((geofence) => (
          <ListRow
            key={geofence.id}
            icon={GEOFENCE_ACTIONS[geofence.action].icon}
            title={geofence.name}
            description={describeGeofence(geofence)}
            disabledReason={geofence.altPolicyId === policyId ? "It switches to this policy" : null}
            onPress={() => {
              onDone();
              onAdd(geofence.id);
            }}
          />
        ))}
      <ListRow
        icon="plus"
        iconColor="primary"
        title="New geofence"
        chevron
        onPress={() => {
          onDone();
          navigation.navigate("GeofenceEditor", {});
        }}
      />
    </>
  );
}

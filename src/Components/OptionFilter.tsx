import { useState, type ReactNode } from "react";
import type { IconName } from "../Model/iconName.ts";
import { Divider } from "./Card.tsx";
import { FilterChip } from "./FilterChip.tsx";
import { ListRow } from "./ListRow.tsx";
import { OptionSheet, type Option } from "./OptionSheet.tsx";

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  /** Undefined means that the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** A row below the options, which closes the sheet. */
  action?: { label: string; icon: IconName; onPress: () => void };
};

/** A `FilterChip` with the sheet that picks "All" or one of `options`. */
export function OptionFilter<Value>({ label, options, value, onChange, action }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel =
    value === undefined ? undefined : (options.find((option) => option.value === value)?.label ?? label);
  return (
    <>
      <FilterChip label={label} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet<Value | undefined>
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={[{ value: undefined, label: "All" }, ...options]}
        value={value}
        onSelect={onChange}
      >
        {action && <Divider />}
        {action && (
          <ListRow
            icon={action.icon}
            iconColor="primary"
            title={action.label}
            onPress={() => {
              setIsOpen(false);
              action.onPress();
            }}
          />
        )}
      </OptionSheet>
    </>
  );
}

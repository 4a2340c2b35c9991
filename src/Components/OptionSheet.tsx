import type { ReactNode } from "react";
import type { IconName } from "../Model/iconName.ts";
import { Icon } from "./Icon.tsx";
import { ListRow } from "./ListRow.tsx";
import { Sheet } from "./Sheet.tsx";

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  disabledReason?: string | null;
};

type Props<Value> = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
};

/** Picks one of `options`. */
export function OptionSheet<Value>({ options, value, onSelect, children, ...sheetProps }: Props<Value>): ReactNode {
  return (
    <Sheet {...sheetProps} flush>
      {options.map(({ value: optionValue, ...option }) => (
        <OptionRow
          {...option}
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(optionValue);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}

type OptionRowProps = Omit<Option<unknown>, "value"> & { isSelected: boolean; onPress: () => void };

export function OptionRow({ label, isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      checked={isSelected}
      title={label}
      titleLineCount={4}
      trailing={
        <Icon name={isSelected ? "radiobox-marked" : "radiobox-blank"} color={isSelected ? "primary" : "outline"} />
      }
    />
  );
}

import { useState, type ReactNode } from "react";
import type { IconName } from "../Model/iconName.ts";
import { IconButton } from "./IconButton.tsx";
import { ListRow } from "./ListRow.tsx";
import { Sheet } from "./Sheet.tsx";

export type MenuItem = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
  disabledReason?: string | null;
};

type MenuSheetProps = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  items: readonly MenuItem[];
};

/** A list of actions. It is a sheet, which is within reach of the thumb and has room for a disabled item's reason. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps} flush>
      {items.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          {...rowProps}
          key={label}
          role="menuitem"
          title={label}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

type MenuProps = Omit<MenuSheetProps, "visible" | "onClose"> & { label?: string; icon?: IconName };

/** An overflow button with its `MenuSheet`. */
export function Menu({ label = "More actions", icon = "dots-vertical", ...menuProps }: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      <MenuSheet {...menuProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

import { useState } from "react";
import { useServices } from "../../Services/ServicesContext.ts";
import { useForegroundEffect } from "./useForegroundEffect.ts";
import { useSystemScreen } from "./useSystemScreen.ts";

export type BatteryExemption = {
  /** Null until it has been read. */
  isExempt: boolean | null;
  isRequesting: boolean;
  requestExemption(): void;
};

export function useBatteryExemption(): BatteryExemption {
  const { permissions } = useServices();
  const { isOpen, openScreen } = useSystemScreen();
  const [isExempt, setIsExempt] = useState<boolean | null>(null);
  const readExemption = () =>
    void permissions.isBatteryOptimizationExempt().then(setIsExempt, () => setIsExempt(false));
  useForegroundEffect(readExemption);
  return {
    isExempt,
    isRequesting: isOpen,
    requestExemption: () =>
      void openScreen(() => permissions.requestBatteryOptimizationExemption()).then(readExemption),
  };
}

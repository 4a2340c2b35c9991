import { createContext, use, useEffect, type ComponentRef, type RefObject } from "react";
import type { TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** True once the enclosing sheet's window is on screen and has focus. */
export const SheetSettledContext = createContext(false);

/**
 * Opens the keyboard for an `autoFocus` input in a sheet. Android focuses the input before the sheet's window has
 * focus and drops that keyboard request, so the input is focused again once the sheet has settled.
 */
export function useSheetAutoFocus(
  inputRef: RefObject<ComponentRef<typeof TextInput> | null>,
  autoFocus: boolean,
): void {
  const isSheetSettled = use(SheetSettledContext);
  // A sheet that closes as this one opens can return the focus to its opener after `autoFocus` has taken effect.
  useEffect(() => {
    if (autoFocus) inputRef.current?.focus();
  }, [autoFocus, inputRef]);
  useEffect(() => {
    const input = inputRef.current;
    if (!isSheetSettled || !input?.isFocused() || KeyboardController.isVisible()) return;
    // React Native ignores `focus` on the focused input.
    input.blur();
    input.focus();
  }, [isSheetSettled, inputRef]);
}

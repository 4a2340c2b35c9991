import { create } from "zustand";

export const usePanelStore = create(() => ({ isOpen: false }));

export function openPanel(): void {
  usePanelStore.setState({ isOpen: true });
}

export function closePanel(): void {
  usePanelStore.setState({ isOpen: false });
}

import { create } from 'zustand';

/** The open sheets, bottom to top. Screen readers reach only the top layer. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

const closeHandlers = new Set<() => void>();

/** Puts `sheetId` on top, and returns the function that removes it. */
export function registerSheet(sheetId: string, onClose: () => void): () => void {
  closeHandlers.add(onClose);
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () => {
    closeHandlers.delete(onClose);
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  };
}

export function closeAllSheets(): void {
  closeHandlers.forEach((onClose) => onClose());
}

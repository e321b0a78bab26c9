import { useState } from 'react';

/** Holds whether a sheet is open. Spread `sheetProps` onto the sheet. */
export function useSheetState() {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return {
    openSheet: () => setIsOpen(true),
    closeSheet,
    sheetProps: { isOpen, onRequestClose: closeSheet },
  };
}

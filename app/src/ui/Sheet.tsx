import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSheetRegistration } from './SheetHost';
import { SHEET_ANIMATION_DURATION_MS, SheetPanel, type SheetProps } from './SheetPanel';

/** A modal bottom sheet that fits its content. The content is mounted afresh at each opening. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const sheetId = useId();
  // While it slides away, the sheet keeps its last content, although the caller's state has moved on.
  const [lastOpenProps, setLastOpenProps] = useState<SheetProps | null>(null);
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) setOpening({ isOpen, count: opening.count + (isOpen ? 1 : 0) });
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);

  useSheetRegistration(isOpen);
  useEffect(() => {
    // This runs before the content mounts, so a field in the sheet can still take the focus.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setLastOpenProps(null), SHEET_ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!lastOpenProps) return null;
  return (
    <Portal>
      <SheetPanel key={`${sheetId}-${opening.count}`} {...lastOpenProps} isOpen={isOpen} />
    </Portal>
  );
}

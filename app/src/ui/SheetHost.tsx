import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above `children`, which screen readers and the Tab key skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  // React Native's types omit `inert`, which react-native-web passes to the browser.
  const browserProps = { inert: isCovered };
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={isCovered} {...browserProps} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the calling sheet among the host's open sheets while `isOpen` is `true`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

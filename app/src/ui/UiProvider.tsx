import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetHost } from './SheetHost';
import { ToastHost } from './Toast';

/** What the shared components need around them: gestures, keyboard tracking, toasts and sheets. */
export function UiProvider({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastHost>
          <SheetHost>{children}</SheetHost>
        </ToastHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

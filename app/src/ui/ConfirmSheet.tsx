import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onCancel}
      title={title}
      hasCloseButton={false}
      isDismissible={!isBusy}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={onCancel} />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}

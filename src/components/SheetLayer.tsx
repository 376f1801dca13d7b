import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  isShown: boolean;
  label: string;
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the whole app, and takes Android's Back before the screen beneath does. */
export function SheetLayer({ isShown, label, onRequestClose, children }: LayerProps): ReactElement {
  return (
    <Modal
      visible={isShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

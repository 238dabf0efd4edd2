import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { TextScaleLimit } from './TightSpace';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window, holds a screen reader's focus and answers Android's
 * back button. Its text grows in full, even when a tight bar opened it.
 */
const Overlay = ({ label, onClose, children }: OverlayProps) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    <TextScaleLimit value={undefined}>{children}</TextScaleLimit>
  </Modal>
);

export default Overlay;

import { type ReactNode, useContext } from 'react';
import { Modal } from 'react-native';

import { LockOverlayContext } from './LockOverlayContext';

type LockableModalProps = { onClose: () => void; children: ReactNode };

/**
 * Stays presented while the app is locked. On iOS, hiding a Modal that presents a picker or the
 * share sheet dismisses only that child, and the empty Modal then blocks all touches.
 */
export function LockableModal({ onClose, children }: LockableModalProps): ReactNode {
  const { isLocked, overlay } = useContext(LockOverlayContext);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => !isLocked && onClose()}
    >
      {!isLocked && children}
      {overlay}
    </Modal>
  );
}

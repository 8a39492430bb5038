import { Modal } from 'react-native';

import { useSession } from '@/session/sessionStore';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Open while it is rendered. It covers toasts and dialogs, so close it before showing one. */
export function Sheet(props: SheetPanelProps) {
  // A Modal would be drawn above the lock screen.
  const isLocked = useSession((session) => session.isLocked);
  if (isLocked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

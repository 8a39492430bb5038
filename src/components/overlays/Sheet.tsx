import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** Open while it is rendered. It covers toasts and dialogs, so close it before showing one. */
export function Sheet(props: SheetPanelProps) {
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

import { createContext, use, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useSession } from '@/session/sessionStore';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const NestedSheetContext = createContext<((sheet: SheetPanelProps | null) => void) | null>(null);

/** Open while it is rendered. It covers toasts and dialogs, so close it before showing one. */
export function Sheet(props: SheetPanelProps) {
  const isNested = use(NestedSheetContext) !== null;
  // A Modal would be drawn above the lock screen.
  const isLocked = useSession((session) => session.isLocked);
  if (isLocked) return null;
  return isNested ? <NestedSheet {...props} /> : <ModalSheet {...props} />;
}

function ModalSheet(props: SheetPanelProps) {
  const [nestedSheet, setNestedSheet] = useState<SheetPanelProps | null>(null);
  const { title, onClose } = nestedSheet ?? props;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={nestedSheet ? styles.hidden : styles.visible}>
        <NestedSheetContext value={setNestedSheet}>
          <SheetPanel {...props} />
        </NestedSheetContext>
      </View>
      {nestedSheet && <SheetPanel {...nestedSheet} />}
    </Modal>
  );
}

/**
 * Renders in the outer sheet's Modal. On iOS, a Modal that unmounts while it presents another
 * stays on screen and blocks every touch.
 */
function NestedSheet(props: SheetPanelProps) {
  const setNestedSheet = use(NestedSheetContext)!;
  useLayoutEffect(() => {
    setNestedSheet(props);
    return () => setNestedSheet(null);
  }, [props, setNestedSheet]);
  return null;
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});

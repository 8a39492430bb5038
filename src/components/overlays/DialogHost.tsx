import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/session/sessionStore';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { useBackButton } from '../useBackButton';
import { useDialog } from './dialog';
import { SheetPanel } from './SheetPanel';

/** Not a Modal: iOS cannot present one while another, such as a closing Sheet, is on screen. */
export function DialogHost({ children }: PropsWithChildren) {
  // A dialog can name a record, so it waits until the app is unlocked.
  const isLocked = useSession((session) => session.isLocked);
  const dialog = useDialog((state) => (isLocked ? null : state.dialog));
  useBackButton(dialog && (() => dialog.close(null)));

  return (
    <>
      <View aria-hidden={dialog !== null} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {dialog && (
        <View role="dialog" aria-modal aria-label={dialog.title} style={StyleSheet.absoluteFill}>
          <SheetPanel title={dialog.title} onClose={() => dialog.close(null)}>
            <AppText color="muted">{dialog.message}</AppText>
            {dialog.choices.map(({ value, ...button }) => (
              <Button key={value} {...button} onPress={() => dialog.close(value)} />
            ))}
          </SheetPanel>
        </View>
      )}
    </>
  );
}

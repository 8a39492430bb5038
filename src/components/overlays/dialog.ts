import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { t } from '@/i18n';

import type { ButtonProps } from '../Button';
import { useToast } from './toast';

interface Dialog<Choice extends string> {
  title: string;
  message: string;
  choices: (Pick<ButtonProps, 'label' | 'variant' | 'tone'> & { value: Choice })[];
}

interface OpenDialog extends Dialog<string> {
  close(choice: string | null): void;
}

export const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves to the chosen value, or to null if the dialog is dismissed. */
export function showDialog<Choice extends string>(dialog: Dialog<Choice>): Promise<Choice | null> {
  Keyboard.dismiss();
  // A toast would cover the message.
  useToast.setState({ toast: null });
  useDialog.getState().dialog?.close(null);
  return new Promise((resolve) => {
    function close(choice: string | null): void {
      useDialog.setState({ dialog: null });
      resolve(choice as Choice | null);
    }
    useDialog.setState({ dialog: { ...dialog, close } });
  });
}

export async function confirmDestructiveAction(text: {
  title: string;
  message: string;
  confirmLabel: string;
}): Promise<boolean> {
  const choice = await showDialog({
    ...text,
    choices: [
      { value: 'confirm', label: text.confirmLabel, tone: 'red' },
      { value: 'cancel', label: t('common:cancel'), variant: 'plain' },
    ],
  });
  return choice === 'confirm';
}

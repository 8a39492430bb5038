import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  kind: 'success' | 'refusal';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** A toast disappears by itself. Show an error that needs action in a Notice or a dialog. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  void Haptics.notificationAsync(kind === 'success' ? Success : Warning);
  AccessibilityInfo.announceForAccessibility(message);
  useToast.setState({ toast: { message, kind } });
}

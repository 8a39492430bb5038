/** Renders as a dialog on Android and inline elsewhere. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
  onDismiss(): void;
}

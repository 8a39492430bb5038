import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import { useInputStyles } from './Field';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  valueText: string | null;
  placeholder: string;
  isInvalid?: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  icon,
  valueText,
  placeholder,
  isInvalid,
  onPress,
  onClear,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  return (
    <View style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        <Icon name={icon} color="accent" />
        <AppText color={valueText ? 'text' : 'muted'}>{valueText ?? placeholder}</AppText>
      </Touchable>
      {onClear && valueText !== null && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('clear', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});

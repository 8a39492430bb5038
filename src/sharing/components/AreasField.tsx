import * as Haptics from 'expo-haptics';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Area } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import type { Action } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { WrapRow } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { Field, type FormFieldProps } from '@/forms/Field';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { ALL_AREAS, sortAreas } from '../areas';

const MIN_TILE_WIDTH = 150;

export function AreasField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values, Output>) {
  const { t } = useTranslation('sharing');
  const { field, fieldState } = useController({ control, name });
  const selectedAreas: Area[] = field.value;
  const isEverythingSelected = selectedAreas.length === ALL_AREAS.length;

  function toggleArea(area: Area) {
    field.onChange(
      selectedAreas.includes(area)
        ? selectedAreas.filter((selectedArea) => selectedArea !== area)
        : sortAreas([...selectedAreas, area]),
    );
  }

  return (
    <Field {...labelProps} error={fieldState.invalid ? t('areaChoice.required') : undefined}>
      <WrapRow role="group" aria-label={labelProps.label}>
        {ALL_AREAS.map((area) => (
          <CheckboxTile
            key={area}
            label={t(`areas.${area}.name`)}
            isSelected={selectedAreas.includes(area)}
            onPress={() => toggleArea(area)}
          />
        ))}
        <CheckboxTile
          label={t('areaChoice.selectAll')}
          isSelected={isEverythingSelected}
          onPress={() => field.onChange(isEverythingSelected ? [] : ALL_AREAS)}
        />
      </WrapRow>
    </Field>
  );
}

function CheckboxTile({ label, isSelected, onPress }: Action & { isSelected: boolean }) {
  const styles = useStyles();
  // Equal columns, as many as the longest label allows.
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isSelected ? 'accent' : 'muted'}
      />
      <AppText variant="secondaryLabel" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  label: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: tones.accent.tint },
}));

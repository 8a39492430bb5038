import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { WrapRow } from '@/components/Layout';
import { spacing } from '@/theme/tokens';

interface ConnectionActionsProps {
  name: string;
  isImporting: boolean;
  isDisabled?: boolean;
  onImport(): void;
  onRevoke(): void;
}

export function ConnectionActions({
  name,
  isImporting,
  isDisabled,
  onImport,
  onRevoke,
}: ConnectionActionsProps) {
  const { t } = useTranslation('wearables');
  return (
    <WrapRow style={styles.row}>
      <View style={styles.action}>
        <Button
          label={t('sync.action')}
          accessibilityLabel={t('sync.label', { name })}
          icon="sync"
          variant="tinted"
          isCompact
          isLoading={isImporting}
          isDisabled={isDisabled}
          onPress={onImport}
        />
      </View>
      <View style={styles.action}>
        <Button
          label={t('revoke.action')}
          accessibilityLabel={t('revoke.label', { name })}
          variant="plain"
          tone="red"
          isCompact
          isDisabled={isDisabled}
          onPress={onRevoke}
        />
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { flexGrow: 1, maxWidth: '100%' },
});

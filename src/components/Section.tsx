import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Column, WrapRow } from './Layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown opposite the title. A string is styled as a short status. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <Column style={styles.section}>
      <WrapRow style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
        {typeof accessory === 'string' ? (
          <AppText variant="secondaryLabel" color="accent">
            {accessory}
          </AppText>
        ) : (
          accessory
        )}
      </WrapRow>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  heading: { justifyContent: 'space-between' },
});

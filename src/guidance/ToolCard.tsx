import { type Href, router } from 'expo-router';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, WrapRow } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { sizes, spacing, type Tone } from '@/theme/tokens';

interface ToolCardProps extends PropsWithChildren {
  href: Href;
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

/** A link to one guidance tool. children are its status badges. */
export function ToolCard({ href, icon, tone, title, description, children }: ToolCardProps) {
  const isStacked = useIsNarrowLayout();
  const hasBadges = Children.toArray(children).length > 0;
  return (
    <Touchable onPress={() => router.push(href)}>
      <Card style={!isStacked && styles.row}>
        <IconTile icon={icon} tone={tone} size={sizes.row} />
        <Column gap="xs" style={!isStacked && styles.text}>
          <WrapRow style={styles.heading}>
            <AppText variant="section">{title}</AppText>
            {!isStacked && <Icon name="chevron-right" color="muted" />}
          </WrapRow>
          <AppText variant="secondary" color="muted">
            {description}
          </AppText>
          {hasBadges && <WrapRow style={styles.badges}>{children}</WrapRow>}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xl },
  text: { flex: 1 },
  heading: { justifyContent: 'space-between' },
  badges: { marginTop: spacing.xs },
});

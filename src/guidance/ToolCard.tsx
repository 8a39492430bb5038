import { type Href, router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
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
  subtitle: string;
  description: string;
  badges?: ReactNode;
}

/** A link to one guidance tool. children are further rows of its card. */
export function ToolCard({
  href,
  icon,
  tone,
  title,
  subtitle,
  description,
  badges,
  children,
}: ToolCardProps) {
  const isStacked = useIsNarrowLayout();
  return (
    <ListCard>
      <Touchable onPress={() => router.push(href)} style={styles.link}>
        <Column style={!isStacked && styles.heading}>
          <IconTile icon={icon} tone={tone} size={sizes.button} />
          <View style={!isStacked && styles.titles}>
            <AppText variant="section">{title}</AppText>
            <AppText variant="secondary" color="muted">
              {subtitle}
            </AppText>
          </View>
          {!isStacked && <Icon name="chevron-right" color="muted" />}
        </Column>
        <AppText variant="secondary">{description}</AppText>
        {!!badges && <WrapRow>{badges}</WrapRow>}
      </Touchable>
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  link: { padding: spacing.lg, gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});

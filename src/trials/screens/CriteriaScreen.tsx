import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CriteriaSection, Criterion } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { spacing } from '@/theme/tokens';

import { useTrial } from '../hooks/serverQueries';

// Deeper items would leave too little width for their text.
const MAX_INDENTED_DEPTH = 3;

export function CriteriaScreen({ trialId }: { trialId: string }) {
  const { t } = useTranslation('trials');
  return (
    <Screen header={<StackHeader title={t('criteria.title')} />}>
      <AppText color="muted">{t('criteria.explanation')}</AppText>
      <QueryState query={useTrial(trialId)}>
        {(trial) =>
          trial.criteria.map((section, index) => <CriteriaCard key={index} section={section} />)
        }
      </QueryState>
    </Screen>
  );
}

function CriteriaCard({ section }: { section: CriteriaSection }) {
  const { t } = useTranslation('trials');
  return (
    <Section title={t(`criteria.${section.kind}`)}>
      {/* The screen has no control, so a keyboard needs something to focus in order to scroll. */}
      <Card tabIndex={0}>
        {section.title !== null && <AppText variant="label">{section.title}</AppText>}
        {section.criteria.map((criterion, index) => (
          <CriterionItem key={index} {...criterion} />
        ))}
      </Card>
    </Section>
  );
}

function CriterionItem({ text, depth }: Criterion) {
  if (depth === 0) return <AppText selectable>{text}</AppText>;
  const paddingLeft = (Math.min(depth, MAX_INDENTED_DEPTH) - 1) * spacing.lg;
  return (
    <View style={[styles.item, { paddingLeft }]}>
      <AppText aria-hidden color="accent" style={styles.bullet}>
        {depth === 1 ? '•' : '–'}
      </AppText>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
});

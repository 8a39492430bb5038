import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ConditionContent } from '@/api/generated/types.gen';
import { Notice } from '@/components/Notice';
import { foldText } from '@/db/search/terms';

import { useConditions } from '../hooks/useConditions';

interface DuplicateNoticeProps {
  control: Control<ConditionContent>;
  conditionId: string;
}

/** Says that another condition has the label being edited. It does not prevent saving. */
export function DuplicateNotice({ control, conditionId }: DuplicateNoticeProps) {
  const { t } = useTranslation('conditions');
  const foldedLabel = foldText(useWatch({ control, name: 'label' }).trim());
  const duplicate = useConditions().data?.find(
    ({ id, label }) => id !== conditionId && foldText(label) === foldedLabel,
  );
  return duplicate && <Notice message={t('alreadyListed', { label: duplicate.label })} />;
}

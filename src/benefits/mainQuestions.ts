import type { BenefitOption, BenefitQuestion } from '@/api/generated/types.gen';
import { zCareNeeds, zWorkStatus } from '@/api/generated/zod.gen';
import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { Tone } from '@/theme/tokens';

import { getAnswer, type MainQuestionId } from './answers';
import { findCountry, OTHER_COUNTRY, type Questionnaire } from './questionnaire';

export const NOT_SURE = 'not_sure';

/** A main question or a follow-up. */
export interface Question extends Omit<BenefitQuestion, 'kind'> {
  kind: BenefitQuestion['kind'] | 'age';
  options: (BenefitOption & { description?: string; icon?: IconName; tone?: Tone })[];
}

const SUBJECT_OPTIONS = [
  { value: 'self', icon: 'account', tone: 'accent' },
  { value: 'child', icon: 'human-male-child', tone: 'blue' },
  { value: 'carer', icon: 'account-heart', tone: 'plum' },
] as const;

export function buildMainQuestion(questionnaire: Questionnaire, id: MainQuestionId): Question {
  const context = getAnswer(questionnaire.answers, 'subject') ?? undefined;
  return {
    id,
    kind: id === 'age' ? 'age' : 'choice',
    title:
      id === 'region'
        ? (findCountry(questionnaire)?.regionTitle ?? t('benefits:region.label'))
        : t(`benefits:${id}.title`, { context }),
    hint: t(`benefits:${id}.hint`, { context }),
    options: listOptions(questionnaire, id),
  };
}

function listOptions(questionnaire: Questionnaire, id: MainQuestionId): Question['options'] {
  const country = findCountry(questionnaire);
  switch (id) {
    case 'subject':
      return SUBJECT_OPTIONS.map((option) => ({
        ...option,
        label: t(`benefits:subject.${option.value}.label`),
        description: t(`benefits:subject.${option.value}.description`),
      }));
    case 'country':
      return [
        ...questionnaire.countries.map(({ code, name }) => ({ value: code, label: name })),
        { value: OTHER_COUNTRY, label: t('benefits:country.other') },
      ];
    case 'region':
      return country?.regions ?? [];
    case 'age':
      return [];
    case 'workStatus':
      return zWorkStatus
        .exclude(['child'])
        .options.map((value) => ({ value, label: t(`benefits:workStatus.options.${value}`) }));
    case 'careNeeds':
      return [
        ...zCareNeeds.exclude([NOT_SURE]).options.map((value) => ({
          value,
          label: t(`benefits:careNeeds.${value}.label`),
          description: t(`benefits:careNeeds.${value}.description`),
        })),
        { value: NOT_SURE, label: t('benefits:notSure') },
      ];
    case 'incomeBand':
      return [
        ...(country?.incomeBands ?? []),
        { value: NOT_SURE, label: t('benefits:incomeBand.notSure') },
      ];
  }
}

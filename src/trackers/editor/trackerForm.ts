import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { TrackerContent } from '@/api/generated/types.gen';
import { zEntryContent, zTrackerContent } from '@/api/generated/zod.gen';
import { t } from '@/i18n';

export const MIN_CHOICE_COUNT = 2;

// useFieldArray needs objects. A blank row is null, and is left out of the tracker.
const valuesSchema = zTrackerContent.extend({
  choices: z.array(z.object({ label: zEntryContent.shape.choice })),
});

type TrackerValues = z.infer<typeof valuesSchema>;
export type TrackerControl = Control<TrackerValues, unknown, TrackerContent>;

export const trackerSchema = valuesSchema
  .superRefine(checkChoices)
  .transform(toTrackerContent)
  .pipe(zTrackerContent);

export function getTrackerValues(content: TrackerContent | null): TrackerValues {
  const labels = content?.choices ?? Array<string>(MIN_CHOICE_COUNT).fill('');
  return { ...(content ?? buildNewTracker()), choices: labels.map((label) => ({ label })) };
}

function buildNewTracker(): TrackerContent {
  return {
    name: '',
    type: 'scale',
    unit: null,
    choices: null,
    builtIn: 'none',
    reminderTime: null,
    archived: false,
    higherIsBetter: null,
    lowLabel: t('trackers:scale.low'),
    highLabel: t('trackers:scale.high'),
  };
}

function checkChoices({ type, choices }: TrackerValues, context: z.RefinementCtx): void {
  if (type !== 'choice') return;
  const labels = choices.map(({ label }) => label?.toLowerCase());
  const hasTooFew = labels.filter(Boolean).length < MIN_CHOICE_COUNT;
  const firstBlankIndex = labels.findIndex((label) => !label);
  for (const [index, label] of labels.entries()) {
    const path = ['choices', index, 'label'];
    if (hasTooFew && index === firstBlankIndex) {
      context.addIssue({ code: 'custom', path, message: t('trackers:editor.tooFewChoices') });
    }
    if (label && labels.indexOf(label) < index) {
      context.addIssue({ code: 'custom', path, message: t('trackers:editor.repeatedChoice') });
    }
  }
}

/** Clears the fields that do not apply to the chosen type. */
function toTrackerContent(values: TrackerValues): TrackerContent {
  const { type } = values;
  return {
    ...values,
    unit: type === 'number' || type === 'count' ? values.unit : null,
    choices: type === 'choice' ? values.choices.flatMap(({ label }) => label ?? []) : null,
    higherIsBetter: type === 'choice' ? null : values.higherIsBetter,
    lowLabel: type === 'scale' ? values.lowLabel : null,
    highLabel: type === 'scale' ? values.highLabel : null,
  };
}

import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { EntryContent } from '@/api/generated/types.gen';
import { zCountValue, zEntryContent, zNumberValue, zScaleValue } from '@/api/generated/zod.gen';
import { t } from '@/i18n';

import { splitDuration } from '../format';
import type { Tracker } from '../types';
import { formatEditableNumber, parseNumber } from './numberText';

const MAX_FUTURE_OFFSET_MS = 5 * millisecondsInMinute;

export interface EntryValues extends Pick<
  EntryContent,
  'seizureType' | 'witnessed' | 'rescueMedicationGiven' | 'note'
> {
  /** Null stands for the moment of saving, so that a draft does not keep the time it was begun. */
  recordedAt: number | null;
  /** The number as typed, "1" or "0" for yes or no, or the choice. Null for a seizure. */
  answer: string | null;
  duration: { minutes: string | null; seconds: string | null };
}

export type EntryForm = UseFormReturn<EntryValues, unknown, EntryContent>;
export type EntryControl = EntryForm['control'];

type TrackerIdentity = Pick<Tracker, 'id' | 'type' | 'builtIn'>;

const nullableText = z.string().nullable();
const typedNumber = nullableText.transform((text) => (text === null ? null : parseNumber(text)));
const selection = nullableText.refine(Boolean, t('forms:validation.chooseOne'));

const recordedAtSchema = z
  .number()
  .min(0, t('forms:validation.invalid'))
  .refine((time) => time <= Date.now() + MAX_FUTURE_OFFSET_MS, t('trackers:validation.future'))
  .nullable()
  .transform((time) => time ?? Date.now());

const durationPart = typedNumber.pipe(z.number().min(0).nullable());
const durationSchema = z
  .object({ minutes: durationPart, seconds: durationPart })
  .transform(({ minutes, seconds }) => {
    if (minutes === null && seconds === null) return null;
    return Math.round((minutes ?? 0) * secondsInMinute + (seconds ?? 0));
  })
  .refine(isValidSeizureDuration, t('trackers:validation.duration'));

export function isValidSeizureDuration(durationSec: number | null): boolean {
  return zEntryContent.shape.seizureDurationSec.safeParse(durationSec).success;
}

export function createEntrySchema(tracker: TrackerIdentity): z.ZodType<EntryContent, EntryValues> {
  return zEntryContent
    .pick({ seizureType: true, witnessed: true, rescueMedicationGiven: true, note: true })
    .extend({
      recordedAt: recordedAtSchema,
      answer: getAnswerSchema(tracker),
      duration: durationSchema,
    })
    .transform(({ answer, duration, ...fields }) => ({
      ...fields,
      trackerId: tracker.id,
      valueType: tracker.type,
      value: typeof answer === 'number' ? answer : null,
      choice: typeof answer === 'string' ? answer : null,
      seizureDurationSec: duration,
    }));
}

function getAnswerSchema(
  tracker: TrackerIdentity,
): z.ZodType<number | string | null, string | null> {
  // Each seizure is an entry with a count of 1.
  if (tracker.builtIn === 'seizure') return nullableText.transform(() => 1);
  switch (tracker.type) {
    case 'scale':
      return typedNumber.refine(
        (value) => zScaleValue.safeParse(value).success,
        t('trackers:validation.scale'),
      );
    case 'count':
      return typedNumber.pipe(zCountValue);
    case 'number':
      return typedNumber.pipe(zNumberValue);
    case 'boolean':
      return selection.transform(Number);
    case 'choice':
      return selection;
  }
}

export function getEntryValues(content: EntryContent | null): EntryValues {
  const value = content?.value ?? null;
  const { minutes, seconds } = splitDuration(content?.seizureDurationSec ?? 0);
  return {
    recordedAt: content?.recordedAt ?? null,
    answer: value === null ? (content?.choice ?? null) : formatEditableNumber(value),
    duration: {
      minutes: minutes > 0 ? String(minutes) : null,
      seconds: seconds > 0 ? String(seconds) : null,
    },
    seizureType: content?.seizureType ?? null,
    witnessed: content?.witnessed ?? null,
    rescueMedicationGiven: content?.rescueMedicationGiven ?? null,
    note: content?.note ?? null,
  };
}

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import type { BenefitCheck, BenefitCheckRequest } from '@/api/generated/types.gen';
import { getProfile } from '@/profile/useProfile';
import { useServices } from '@/services/ServicesContext';
import { useLocalQuery } from '@/session/localData';

import { findUnansweredIndex, type Questionnaire } from './questionnaire';
import { getCurrentAnswers } from './repository';

export interface BenefitsData {
  questionnaire: Questionnaire;
  /** Null until every main question is answered. */
  check: BenefitCheck | null;
  /** Whether check is still the one for the previous answers. */
  isOutdated: boolean;
}

interface BenefitsQuery {
  data: BenefitsData | undefined;
  error: Error | null;
  refetch(): void;
}

export function useBenefitsData(): BenefitsQuery {
  const { benefitRules } = useServices();
  const localQuery = useLocalQuery(['benefitAnswers'], async (store) => ({
    answers: await getCurrentAnswers(store),
    profile: await getProfile(store),
  }));
  const countriesQuery = useQuery({
    queryKey: ['benefitCountries'],
    queryFn: () => benefitRules.listCountries(),
    staleTime: millisecondsInHour,
  });
  const countries = countriesQuery.data;
  const questionnaire = localQuery.data && countries && { ...localQuery.data, countries };

  const request = questionnaire && buildCheckRequest(questionnaire);
  const checkQuery = useQuery({
    queryKey: ['benefitCheck', request],
    queryFn: request ? () => benefitRules.checkBenefits(request) : skipToken,
    staleTime: millisecondsInHour,
    placeholderData: keepPreviousData,
  });
  const check = request ? checkQuery.data : null;
  const isOutdated = checkQuery.isPlaceholderData;

  const failedQuery = [localQuery, countriesQuery, checkQuery].find((query) => query.isError);
  return {
    data: questionnaire && check !== undefined ? { questionnaire, check, isOutdated } : undefined,
    error: failedQuery?.error ?? null,
    refetch: () => void failedQuery?.refetch(),
  };
}

function buildCheckRequest(questionnaire: Questionnaire): BenefitCheckRequest | null {
  const { answers } = questionnaire;
  if (!answers?.country || findUnansweredIndex(questionnaire) !== -1) return null;
  const { country, region, age, workStatus, careNeeds, incomeBand, isCarer, followUps } = answers;
  return { country, region, age, workStatus, careNeeds, incomeBand, isCarer, followUps };
}

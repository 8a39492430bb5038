import type { ConditionMatch } from '@/api/generated/types.gen';
import { foldText } from '@/db/search/terms';
import type { ConditionSearch } from '@/services/conditionSearch';

const EXAMPLE_CATALOGUE: ConditionMatch[] = [
  {
    code: 'G40.909',
    label: 'Epilepsy',
    title: 'Epilepsy, unspecified, not intractable, without status epilepticus',
    tumourType: null,
  },
  {
    code: 'I10',
    label: 'High blood pressure',
    title: 'Essential (primary) hypertension',
    tumourType: null,
  },
  { code: 'G03.9', label: 'Meningitis', title: 'Meningitis, unspecified', tumourType: null },
  {
    code: 'D32.9',
    label: 'Meningioma',
    title: 'Benign neoplasm of meninges, unspecified',
    tumourType: 'Meningioma',
  },
];

/** Finds the entries of catalogue whose code, label or title contains the query. */
export function createFakeConditionSearch(catalogue = EXAMPLE_CATALOGUE): ConditionSearch {
  return {
    async searchConditions({ query, prefersTumourTypes }) {
      const matches = catalogue.filter(({ code, label, title }) =>
        foldText(`${code} ${label} ${title}`).includes(foldText(query)),
      );
      if (!prefersTumourTypes) return matches;
      return [
        ...matches.filter((match) => match.tumourType !== null),
        ...matches.filter((match) => match.tumourType === null),
      ];
    },
  };
}

import type {
  BenefitCheck,
  BenefitCheckRequest,
  BenefitCountry,
  BenefitQuestion,
  BenefitResult,
} from '@/api/generated/types.gen';
import type { BenefitRules } from '@/services/benefitRules';

const NOT_SURE = { value: 'not_sure', label: 'Not sure' };

const COUNTRIES: BenefitCountry[] = [
  {
    code: 'IE',
    name: 'Ireland',
    regionTitle: null,
    regions: [],
    incomeBands: [{ value: 'low', label: 'Under €25,000' }],
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    regionTitle: 'Which part of the UK?',
    regions: [{ value: 'england', label: 'England' }],
    incomeBands: [{ value: 'low', label: 'Under £20,000' }],
  },
];

const SAVINGS_QUESTION = buildQuestion('savings', 'Do you have large savings?');
const FAST_TRACK_QUESTION = buildQuestion('fastTrack', 'Has a doctor mentioned fast-track rules?');
const BIRTH_QUESTION: BenefitQuestion = {
  ...buildQuestion('dateOfBirth', 'What is your date of birth?'),
  kind: 'date',
  options: [NOT_SURE],
};

/** Invented rules: one benefit for everyone, one that savings rule out and one behind the opt-in. */
export function createFakeBenefitRules(): BenefitRules {
  return { listCountries: async () => COUNTRIES, checkBenefits };
}

async function checkBenefits(request: BenefitCheckRequest): Promise<BenefitCheck> {
  const { followUps = {} } = request;
  const country = COUNTRIES.find(({ code }) => code === request.country);
  const questions = request.age === 66 ? [BIRTH_QUESTION, SAVINGS_QUESTION] : [SAVINGS_QUESTION];
  return {
    isCovered: country !== undefined,
    items: country ? listResults(country, followUps) : [],
    followUpQuestions: questions.filter(({ id }) => !(id in followUps)),
    answeredQuestions: [...questions, FAST_TRACK_QUESTION].filter(({ id }) => id in followUps),
    fastTrackQuestion: followUps.fastTrack ? null : FAST_TRACK_QUESTION,
  };
}

function listResults(country: BenefitCountry, followUps: Record<string, string>): BenefitResult[] {
  const results = [buildResult('care', `${country.name} care payment`)];
  if (followUps.savings !== 'yes') {
    const openConditions =
      followUps.savings === 'no' ? [] : [{ text: 'Your savings', questionId: 'savings' }];
    results.push({ ...buildResult('income', 'Income top-up'), openConditions });
  }
  if (followUps.fastTrack === 'yes') results.push(buildResult('fast_track', 'Fast-track claim'));
  return results;
}

function buildQuestion(id: string, title: string): BenefitQuestion {
  const options = [{ value: 'yes', label: 'Yes' }, { value: 'no', label: 'No' }, NOT_SURE];
  return { id, kind: 'choice', title, hint: null, options };
}

function buildResult(id: string, name: string): BenefitResult {
  return {
    id,
    name,
    category: 'money',
    summary: 'A weekly payment',
    description: 'It helps with extra costs.',
    reason: 'You need help with daily tasks.',
    metConditions: ['You need help with daily tasks'],
    openConditions: [],
    conditions: ['You have needed help for 3 months.'],
    isMeansTested: false,
    amount: null,
    howToClaim: 'Fill in the form.',
    guidanceUrl: `https://example.com/${id}`,
    checkedOn: '2027-01-08',
  };
}

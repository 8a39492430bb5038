export type BenefitRules = object;

export type TrialSearch = object;

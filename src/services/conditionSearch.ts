export type ConditionSearch = object;

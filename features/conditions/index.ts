export { ConditionGroupEditor } from './components/ConditionGroupEditor';
export { ConditionSummary } from './components/ConditionSummary';
export { ConditionValues } from './components/ConditionValues';
export { RulesSummary } from './components/RulesSummary';

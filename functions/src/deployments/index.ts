export { stopDeployments } from './change-deployment';
export { createDeploymentFunctions } from './deployment-functions';
export { dispatchEvaluation } from './evaluator/dispatch-evaluation';
export { runEvaluationJob } from './evaluator/evaluation-job';

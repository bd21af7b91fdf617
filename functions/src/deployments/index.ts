export { stopDeployments } from './change-deployment';
export { createDeploymentFunctions } from './deployment-functions';
export { serializeDeployment } from './deployment-store';
export { runEvaluationJob } from './evaluator/evaluation-job';

import {
  deleteStrategyCall,
  deployStrategyCall,
  extendDeploymentCall,
  listSignalHoldingsCall,
  pauseDeploymentCall,
  recordSignalCall,
  resumeDeploymentCall,
  stopDeploymentCall,
} from '@candlewright/core/deployments';
import { COLLECTIONS } from '@candlewright/core/storage';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  createCallable,
  enforceUserRateLimit,
  HEAVY_FUNCTION_OPTIONS,
  type ServerContext,
} from '../platform';

import {
  extendDeployment,
  pauseDeployment,
  resumeDeployment,
  stopDeployment,
} from './change-deployment';
import { deleteStrategy } from './delete-strategy';
import { deployStrategy } from './deploy-strategy';
import { dispatchEvaluation } from './evaluator/dispatch-evaluation';
import { runEvaluationJob } from './evaluator/evaluation-job';
import { recordSignal } from './record-signal';
import { listSignalHoldings } from './signal-holdings';

const HOLDINGS_RATE_LIMIT = { name: 'listSignalHoldings', callsPerMinute: 60 };
const RECORD_RATE_LIMIT = { name: 'recordSignal', callsPerMinute: 120 };
const RESUME_RATE_LIMIT = { name: 'resumeDeployment', callsPerMinute: 30 };

export function createDeploymentFunctions(context: ServerContext): Record<string, unknown> {
  return {
    deployStrategy: createCallable(deployStrategyCall, async ({ userId }, request) => {
      await deployStrategy(context, userId, request);
      return { deploymentId: request.deploymentId };
    }),

    pauseDeployment: createCallable(pauseDeploymentCall, async ({ userId }, { deploymentId }) => {
      await pauseDeployment(context, userId, deploymentId);
      return {};
    }),

    resumeDeployment: createCallable(resumeDeploymentCall, async ({ userId }, { deploymentId }) => {
      await enforceUserRateLimit(context, userId, RESUME_RATE_LIMIT);
      await resumeDeployment(context, userId, deploymentId);
      return {};
    }),

    extendDeployment: createCallable(extendDeploymentCall, async ({ userId }, request) => {
      await extendDeployment(context, userId, request.deploymentId, request.validUntil);
      return {};
    }),

    stopDeployment: createCallable(stopDeploymentCall, async ({ userId }, { deploymentId }) => {
      await stopDeployment(context, userId, deploymentId);
      return {};
    }),

    deleteStrategy: createCallable(deleteStrategyCall, async ({ userId }, { strategyId }) => {
      await deleteStrategy(context, userId, strategyId);
      return {};
    }),

    recordSignal: createCallable(recordSignalCall, async ({ userId }, { signalId }) => {
      await enforceUserRateLimit(context, userId, RECORD_RATE_LIMIT);
      await recordSignal(context, userId, signalId);
      return {};
    }),

    listSignalHoldings: createCallable(listSignalHoldingsCall, async ({ userId }) => {
      await enforceUserRateLimit(context, userId, HOLDINGS_RATE_LIMIT);
      return { holdings: await listSignalHoldings(context, userId) };
    }),

    // Cron syntax fires as each minute starts, while "every 1 minutes" counts from the previous run.
    evaluateDeployments: onSchedule({ ...HEAVY_FUNCTION_OPTIONS, schedule: '* * * * *' }, () =>
      dispatchEvaluation(context),
    ),

    runEvaluationJob: onDocumentCreated(
      { ...HEAVY_FUNCTION_OPTIONS, document: `${COLLECTIONS.evaluationJobs}/{jobId}` },
      ({ params }) => runEvaluationJob(context, params.jobId),
    ),
  };
}

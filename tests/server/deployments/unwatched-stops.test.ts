import { range } from 'es-toolkit';

import { sliceCandlesByTime } from '@candlewright/core/market';
import { placeOrderCall } from '@candlewright/core/orders';
import { advanceSimulation } from '@candlewright/core/simulation';

import { createTicket } from '../orders/trader';

import {
  type DeploymentServer,
  OTHER_STOCK,
  startDeploymentServer,
  STOCK,
  type Trader,
} from './deployment-support';

jest.mock('firebase-functions/logger');
jest.mock('@candlewright/core/simulation', () => {
  const simulation = jest.requireActual('@candlewright/core/simulation');
  return { ...simulation, advanceSimulation: jest.fn(simulation.advanceSimulation) };
});

let server: DeploymentServer;
let trader: Trader;

beforeEach(async () => {
  server = await startDeploymentServer();
  trader = await server.createTrader();
});
afterEach(() => server.close());

/** An issue is notified two minutes after the check that found it. */
async function evaluateUntilNotified() {
  await server.evaluateAfter(1);
  await server.evaluateAfter(2);
}

function omitStockBarsInNextCheck(fromTime: number) {
  jest.mocked(advanceSimulation).mockImplementationOnce(({ market, ...input }) => {
    const getCandles: typeof market.getCandles = (instrumentId, timeframe) => {
      const candles = market.getCandles(instrumentId, timeframe);
      return candles && instrumentId === STOCK ? sliceCandlesByTime(candles, 0, fromTime) : candles;
    };
    return jest
      .requireActual('@candlewright/core/simulation')
      .advanceSimulation({ ...input, market: { ...market, getCandles }, evaluator: undefined });
  });
}

function listIssuePushes() {
  return trader.listPushes().filter(({ title }) => title.endsWith('have stopped'));
}

it('reports an exception in the simulator as an issue', async () => {
  const deploymentId = await trader.deployStrategy();
  jest.mocked(advanceSimulation).mockImplementationOnce(() => {
    throw new Error('Simulator defect');
  });

  await server.evaluateAfter(1);

  expect((await server.readDeployment(deploymentId)).issue?.code).toBe('internal');
});

it('notifies an outage although an unlisted instrument was notified before', async () => {
  const deploymentId = await trader.deployStrategy();
  const instrumentIds = [STOCK, 'NSE:DELISTED'];
  const { history } = await server.readDeployment(deploymentId);
  await server.db.doc(`deployments/${deploymentId}`).update({
    'rules.instruments': instrumentIds,
    history: history.map((span) => ({ ...span, instrumentIds })),
  });
  await evaluateUntilNotified();
  await server.evaluateAfter(60);

  delete server.settings.operatorFeed;
  await evaluateUntilNotified();

  expect(listIssuePushes().map(({ title }) => title)).toEqual([
    'Breakout: some checks have stopped',
    'Breakout: checks have stopped',
  ]);
});

it('notifies a second outage within the hour while a trade is open', async () => {
  await server.scriptMinutes(range(30).map(() => 100));
  await trader.deployStrategy();
  await server.evaluateAfter(1);
  const { operatorFeed } = server.settings;

  delete server.settings.operatorFeed;
  await evaluateUntilNotified();
  server.settings.operatorFeed = operatorFeed;
  await server.evaluateAfter(10);
  delete server.settings.operatorFeed;
  await evaluateUntilNotified();

  expect(listIssuePushes()).toHaveLength(2);
});

it('reports an open trade that gets no bars while another instrument trades', async () => {
  await server.scriptMinutes([100]);
  const deploymentId = await trader.deployStrategy({ instruments: [STOCK, OTHER_STOCK] });
  await server.evaluateAfter(1);
  omitStockBarsInNextCheck(Date.parse('2026-12-09T11:01:00+05:30'));

  await server.evaluateAfter(11);

  expect((await server.readDeployment(deploymentId)).issue).toMatchObject({
    code: 'staleData',
    instrumentIds: [STOCK],
  });
});

it('repeats a 1D alert at the open if its order was not placed', async () => {
  await server.scriptMinutes(range(300).map(() => 100));
  const account = await trader.linkBroker();
  const deploymentId = await trader.deployStrategy({ timeframe: '1D' }, { mode: 'live' });
  await server.evaluateAt('2026-12-09T16:05');
  const [{ id: signalId }] = await server.listSignals(deploymentId);
  await server.control.addFault({ ...account, operation: 'placeOrder', kind: 'rateLimited' });
  const ticket = createTicket({
    instrumentId: STOCK,
    product: 'delivery',
    allowsAfterMarket: true,
    signalId,
  });
  await server.callAs(trader.userId, placeOrderCall, ticket);

  await server.evaluateAt('2026-12-10T09:15');

  expect(trader.listPushes().at(-1)?.body).toContain('The market is now open');
});

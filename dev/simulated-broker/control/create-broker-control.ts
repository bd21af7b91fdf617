import { mapValues } from 'es-toolkit';

import { PATH_PREFIXES } from '../broker-settings';

import { type BrokerControl, COMMAND_SCHEMAS } from './commands';

/** Returns a client with one method for each control command of the simulated broker at `url`. */
export function createBrokerControl(url: string): BrokerControl {
  async function sendCommand(name: string, input: unknown): Promise<unknown> {
    const response = await fetch(`${url}${PATH_PREFIXES.control}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(input),
    });
    if (!response.ok) throw new Error(`Control command ${name} failed: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  // The server's handlers are checked against the same result types.
  return mapValues(
    COMMAND_SCHEMAS,
    (_schema, name) => (input: unknown) => sendCommand(name, input),
  ) as BrokerControl;
}

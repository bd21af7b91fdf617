import { Hono } from 'hono';
import { z } from 'zod';

import { readJsonBody, type Simulation } from '../gateway';

import { createCommandHandlers } from './command-handlers';
import { COMMAND_SCHEMAS, type CommandInputs, type CommandName } from './commands';

const commandNameSchema = z.object(COMMAND_SCHEMAS).keyof();
const inputSchemas: { [Name in CommandName]: z.ZodType<CommandInputs[Name]> } = COMMAND_SCHEMAS;

export function createControlRoutes(simulation: Simulation): Hono {
  const handlers = createCommandHandlers(simulation);

  function runCommand<Name extends CommandName>(name: Name, input: unknown): unknown {
    return handlers[name](inputSchemas[name].parse(input));
  }

  return new Hono()
    .post('/:name', async (context) => {
      const name = commandNameSchema.parse(context.req.param('name'));
      const result = runCommand(name, await readJsonBody(context.req));
      return result === undefined ? context.body(null, 204) : Response.json(result);
    })
    .onError((error, context) =>
      context.text(error instanceof z.ZodError ? z.prettifyError(error) : error.message, 400),
    );
}

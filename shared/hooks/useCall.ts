import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { CallContract, CallError } from '@candlewright/core/calls';

import { callFunction } from '../services/call.service';

import { useServices } from './useServices';

/** A call that changes something. It is sent once, at once: never queued and never retried. */
export function useCall<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallContract<Request, Response>,
): UseMutationResult<z.output<Response>, CallError, z.input<Request>> {
  const { functions } = useServices().firebase;
  return useMutation({ mutationFn: (input) => callFunction(functions, contract, input) });
}

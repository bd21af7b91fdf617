/** Both brokers wrap a successful reply in the same envelope. */
export function createSuccessReply(data: unknown, extraFields?: object): Response {
  return Response.json({ status: 'success', data, ...extraFields });
}

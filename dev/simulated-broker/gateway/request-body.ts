import type { HonoRequest } from 'hono';

function hasContentType(request: HonoRequest, contentType: string): boolean {
  return request.header('Content-Type')?.startsWith(contentType) ?? false;
}

/** A body of any other content type has no fields, so that its required ones are reported missing. */
export async function readFormBody(request: HonoRequest): Promise<URLSearchParams> {
  const isForm = hasContentType(request, 'application/x-www-form-urlencoded');
  return new URLSearchParams(isForm ? await request.text() : '');
}

/** Returns undefined for malformed JSON and for any other content type. */
export async function readJsonBody(request: HonoRequest): Promise<unknown> {
  if (!hasContentType(request, 'application/json')) return undefined;
  return request.json().catch(() => undefined);
}

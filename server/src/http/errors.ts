import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, Refusal } from '../refusal';

const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    if (error.validationContext === 'params') return notFound('record');
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || undefined;
    return new Refusal(400, 'invalid', issue.message ?? error.message, { field });
  }
  if (error.statusCode === 413) return new Refusal(413, 'too_large', 'This request is too large');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'invalid', error.message);
  if (FULL_DISK_CODES.includes(error.code)) {
    return new Refusal(507, 'storage_full', "The server's storage is full, so this was not saved");
  }
  return new Refusal(500, 'server_fault', 'The server could not do this. Try again in a moment');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, details } = toRefusal(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).type('application/json').send({ error: details });
}

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { BackupRefusal, REFUSAL_KINDS, refuseRequest } from '../../src/core/backupApi/problems';
import type { ServerContext } from '../context';

/** Every failure is answered as a `Problem`. */
export function answerFailure(
  { log }: ServerContext,
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problem } = refusalFor(error);
  const clientLeft = request.raw.readableAborted;
  if (problem.error === 'serverFault' && !clientLeft) log(error.stack ?? error.name);
  if (problem.error === 'signedOut') reply.header('www-authenticate', 'Bearer');
  // Browsers read the answer only after the whole body has left.
  request.raw.resume();
  reply.removeHeader('content-disposition').removeHeader('content-length');
  reply.code(REFUSAL_KINDS[problem.error][0]).type('application/json').send(problem);
}

function refusalFor(error: FastifyError): BackupRefusal {
  if (error instanceof BackupRefusal) return error;
  if (error.code === 'ENOSPC' || error.code === 'SQLITE_FULL') {
    return refuseRequest('quota', { message: 'The disk of the server is full' });
  }
  if (error.statusCode === 413) return refuseRequest('tooLarge');
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return refuseRequest('invalid', { message: error.message });
  }
  return refuseRequest('serverFault');
}

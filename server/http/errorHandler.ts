import { ApiError, createInvalidRequestError, type ErrorBody } from '@troyline/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const INTERNAL_ERROR: ErrorBody = {
  code: 'internal_error',
  message: 'The server could not finish the request. Try again.',
};

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  const descriptions = validation.map(({ instancePath, message }) => {
    const field = instancePath.split('/')[1] || validationContext;
    return `${field}: ${message}`;
  });
  return [...new Set(descriptions)].join('; ');
}

function toApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return createInvalidRequestError(describeValidationError(error));
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return null;
  return new ApiError(statusCode, {
    code: statusCode === 413 ? 'too_large' : 'invalid_request',
    message,
  });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const apiError = toApiError(error);
  if (!apiError) {
    request.log.error({ err: error }, 'request failed');
    void reply.status(500).send(INTERNAL_ERROR);
    return;
  }
  const { statusCode, body } = apiError;
  if (body.retryAfter !== undefined) void reply.header('retry-after', body.retryAfter);
  void reply.status(statusCode).send(body);
}

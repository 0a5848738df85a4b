const MESSAGES = {
  401: "This needs the install’s key.",
  404: "There is nothing here.",
  409: "Another photo has this id.",
  413: "A photo can be 10 MB at most.",
  415: "A photo must be a JPEG.",
  429: "Too many calls. Wait, then try again.",
  503: "The database is away. Try again shortly.",
  507: "There is no room for more photos.",
};

/** An answer other than success. Its message is safe to send. */
export class Refusal extends Error {
  constructor(statusCode, { message = MESSAGES[statusCode], retryAfter, cause } = {}) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.retryAfter = retryAfter;
  }
}

/** All that a log may hold of an error: PostgreSQL's details can quote the row that failed. */
export const loggable = ({ code, message, stack }) => ({ error: { code, message, stack } });

export function answerError(error, request, reply) {
  const { statusCode = 500 } = error;
  if (statusCode === 500 || error.cause) request.log.error(loggable(error.cause ?? error));
  if (statusCode === 401) reply.header("WWW-Authenticate", "Bearer");
  if (statusCode === 429) reply.header("Retry-After", error.retryAfter);
  reply.code(statusCode).send({ error: statusCode === 500 ? "The server failed." : error.message });
}

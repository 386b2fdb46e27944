/** Nothing came back in the API's own format, so the server may or may not have the request. */
export class NoAnswerError extends Error {}

/** The server is busy or failing. The message is its reason. */
export class TryLaterError extends Error {}

/** The server has read the request and refuses it. The message is its reason. */
export class RefusedError extends Error {
  readonly status: number;

  constructor(status: number, reason: string) {
    super(reason);
    this.status = status;
  }
}

/** The credentials are wrong, or the session has ended. */
export class UnauthorisedError extends Error {}

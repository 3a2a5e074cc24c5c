import type { RefusalDetails } from '@fleet/core/contract/replies';

type Extras = Omit<RefusalDetails, 'code' | 'message'>;

/** An expected "no", with a message fit to show a user. Thrown inside a transaction, it rolls that back. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    extras: Extras = {},
  ) {
    super(message);
    this.details = { code, message, ...extras };
  }
}

export const invalid = (field: string, message: string) => new Refusal(400, 'invalid', message, { field });

export const notSignedIn = (message = 'Sign in to continue') => new Refusal(401, 'unauthenticated', message);

export const forbidden = (message = 'Your role does not allow this') =>
  new Refusal(403, 'forbidden', message);

export const notFound = (noun: string) => new Refusal(404, 'not_found', `This ${noun} does not exist`);

export const conflict = (code: string, message: string, extras?: Extras) =>
  new Refusal(409, code, message, extras);

export const gone = (message: string) => new Refusal(410, 'gone', message);

/** Something that the operator must put right. A command prints its one line and exits. */
export class OperatorError extends Error {}

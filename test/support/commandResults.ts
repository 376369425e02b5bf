import type {ValidationCause} from '../../src/domain/validation';

// Expected command results, for `toEqual`.

export const SAVED = {status: 'saved'};

function matchIssue(issue: object) {
  return {
    status: 'invalid',
    issues: expect.arrayContaining([expect.objectContaining(issue)]),
  };
}

/** Matches a result with an issue at `field` whose message contains `messageText`. */
export function matchFieldIssue(field: string, messageText = '') {
  return matchIssue({
    cause: 'invalidField',
    field,
    message: expect.stringContaining(messageText),
  });
}

export function matchRejection(cause: ValidationCause) {
  return matchIssue({cause});
}

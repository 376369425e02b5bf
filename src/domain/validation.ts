import type {z} from 'zod';

export type ValidationCause =
  | 'invalidField'
  | 'notFound'
  | 'duplicateId'
  | 'hasHistory'
  | 'invalidState'
  | 'insufficientStock';

export interface ValidationIssue {
  cause: ValidationCause;
  /** The input's path, such as `partLines.0.qty`, or null if no single field is at fault. */
  field: string | null;
  /** Shown to the user. */
  message: string;
}

/** Thrown by a rule that rejects a change. The commit queue returns its issues as a result. */
export class ValidationError extends Error {
  readonly issues: ValidationIssue[];

  constructor(issues: ValidationIssue[]) {
    super(
      `Validation failed: ${issues.map(issue => issue.field ?? issue.cause).join(', ')}`,
    );
    this.issues = issues;
  }
}

export function createFieldIssue(
  field: string,
  message: string,
): ValidationIssue {
  return {cause: 'invalidField', field, message};
}

export function rejectChange(cause: ValidationCause, message: string): never {
  throw new ValidationError([{cause, field: null, message}]);
}

export function assertNoIssues(issues: ValidationIssue[]): void {
  if (issues.length > 0) {
    throw new ValidationError(issues);
  }
}

/** Returns `input` as `schema` outputs it: trimmed, and without unknown keys. */
export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  input: unknown,
): Fields {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ValidationError(
      result.error.issues.map(issue =>
        createFieldIssue(issue.path.join('.'), issue.message),
      ),
    );
  }
  return result.data;
}

/** `recordName` is the user's word for the record, such as "tool". */
export function requireRecord<Row>(
  record: Row | undefined,
  recordName: string,
): Row {
  return (
    record ?? rejectChange('notFound', `This ${recordName} no longer exists.`)
  );
}

export function assertUnusedId(recordWithSameId: object | undefined): void {
  if (recordWithSameId) {
    rejectChange('duplicateId', 'This is already saved.');
  }
}

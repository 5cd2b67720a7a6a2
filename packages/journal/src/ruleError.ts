/** A refused operation that the player can correct. */
export class RuleError extends Error {
  /** Shown to the player. `message` is technical and never reaches a screen. */
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'RuleError';
    this.userMessage = userMessage;
  }
}

/** Returns fallbackMessage unless error is a RuleError. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof RuleError ? error.userMessage : fallbackMessage;
}

export type FieldErrors<Input> = Partial<Record<keyof Input, RuleError>>;

export function assertNoFieldErrors<Input>(errors: FieldErrors<Input>): void {
  const [firstError] = Object.values(errors);
  if (firstError) throw firstError;
}

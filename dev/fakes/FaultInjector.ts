interface RuleOptions {
  /** The number of matching operations that proceed before the rule applies. */
  skipCount?: number;
  /** The number of operations that the rule applies to. The default is 1. */
  applyCount?: number;
}

interface Rule extends Required<RuleOptions> {
  pattern: RegExp;
  applyFault: () => Promise<void>;
}

export const IO_ERROR_MESSAGE = 'disk I/O error';
export const STORAGE_FULL_MESSAGE = 'Error code 13: database or disk is full';

/**
 * Fails or suspends service calls. A rule's pattern is matched against the operation's description:
 * the service, the method and the first argument, as in `database.runAsync INSERT INTO snapshots …`.
 */
export class FaultInjector {
  /** The description of every operation so far. */
  readonly operations: string[] = [];
  private rules: Rule[] = [];

  failOperation(
    pattern: RegExp,
    error: Error | string = IO_ERROR_MESSAGE,
    options: RuleOptions = {},
  ): void {
    const rejection = typeof error === 'string' ? new Error(error) : error;
    this.addRule(pattern, () => Promise.reject(rejection), options);
  }

  /** Suspends the matching operation until the returned function is called. */
  suspendOperation(pattern: RegExp, options: RuleOptions = {}): () => void {
    let resumeOperation = (): void => {};
    const resumption = new Promise<void>((resolve) => {
      resumeOperation = resolve;
    });
    this.addRule(pattern, () => resumption, options);
    return resumeOperation;
  }

  clearRules(): void {
    this.rules = [];
  }

  async interceptOperation(description: string): Promise<void> {
    this.operations.push(description);
    for (const rule of this.rules.filter(({ pattern }) => pattern.test(description))) {
      if (rule.skipCount > 0) {
        rule.skipCount -= 1;
      } else if (rule.applyCount > 0) {
        rule.applyCount -= 1;
        await rule.applyFault();
      }
    }
  }

  private addRule(pattern: RegExp, applyFault: Rule['applyFault'], options: RuleOptions): void {
    this.rules.push({ pattern, applyFault, skipCount: 0, applyCount: 1, ...options });
  }
}

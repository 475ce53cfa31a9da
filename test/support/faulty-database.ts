const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/** Wraps `sql` so that `beforeStatement(source)` runs, and may throw, before each statement. */
export function interceptStatements(sql, beforeStatement) {
  const methods = STATEMENT_METHODS.map((method) => [
    method,
    async (source, parameters) => {
      beforeStatement(source);
      return sql[method](source, parameters);
    },
  ]);
  return { ...sql, ...Object.fromEntries(methods) };
}

/**
 * Calls `runAttempt(createFaultyDatabase)` again and again, failing the first statement, then the second
 * and so on, until an attempt ends before its fault. Returns the number of attempts that met a fault.
 */
export async function failEachStatement(runAttempt) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementCount = 0;
    await runAttempt((sql) =>
      interceptStatements(sql, () => {
        statementCount += 1;
        if (statementCount === failingIndex + 1) throw new Error('database or disk is full');
      }),
    );
    if (statementCount <= failingIndex) return failingIndex;
  }
}

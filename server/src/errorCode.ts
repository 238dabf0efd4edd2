/** The code that Node, PostgreSQL or a library put on an error, such as ECONNREFUSED. */
export const errorCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;

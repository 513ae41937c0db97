type Failure = NodeJS.ErrnoException & { address?: string; port?: number };

function explain(error: Failure): string {
  // Node reports one failure for each address that a name has.
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (error.syscall === 'listen') {
    if (error.code === 'EADDRINUSE') {
      return `Port ${error.port} is in use. Stop what is using it, or set PORT to another.`;
    }
    return `Cannot listen on ${error.address}, port ${error.port} (${error.code}). Check HOST and PORT.`;
  }
  if (error.syscall === 'connect') {
    return `Nothing answers at ${error.address}, port ${error.port}. Check DATABASE_URL and S3_ENDPOINT.`;
  }
  if (error.code === 'ENOSPC' || error.code === 'SQLITE_FULL') return 'The disk is full.';
  if (error.code === 'SQLITE_NOTADB' || error.code === 'SQLITE_CORRUPT') {
    return 'The database file is damaged. Restore a backup into an empty DATA_DIR.';
  }
  return error.message;
}

/** One line for the operator, with no stack. */
export const failureLine = (error: unknown) =>
  `entity-book: ${explain(error as Failure)
    .replace(/\s+/g, ' ')
    .trim()}`;

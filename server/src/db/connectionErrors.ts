/** SQLSTATE codes after which the same statement can succeed later. */
const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '28', // invalid_authorization_specification
  '3D000', // invalid_catalog_name, during a restore
  '40', // transaction_rollback, such as a deadlock
  '53', // insufficient_resources
  '55000', // the database does not accept connections
  '57', // operator_intervention
];

const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_SYSCALLS = ['connect', 'getaddrinfo'];

/** pg and pg-pool give their own connection errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout expired|timeout exceeded)|is not queryable$/;

/** Returns whether `error` means that PostgreSQL is unreachable or overloaded. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', syscall = '', message = '' } = Object(error) as NodeJS.ErrnoException;
  return (
    TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => String(code).startsWith(prefix)) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTING_SYSCALLS.includes(syscall) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}

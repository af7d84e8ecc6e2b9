/** Returns an SQL expression for `column` in the format of `toISOString`, whatever the session's time zone. */
export function buildIsoTimestampSql(column: string): string {
  return `to_char("${column}" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

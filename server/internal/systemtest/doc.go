// Package systemtest builds the lakmus binary and tests it as a process: under kills and failing
// dependencies, and as several replicas. It needs PostgreSQL and pg_dump.
package systemtest

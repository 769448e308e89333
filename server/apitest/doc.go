// Package apitest tests the server through HTTP, against a real PostgreSQL.
// Each test has its own database, and every response is validated against openapi.yaml.
package apitest

package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"
)

var errUnreachable = errors.New("cannot reach PostgreSQL: start it, or set DATABASE_URL, such as postgres://user:password@localhost:5432/growbench_dev")

// prepareDatabase creates the database if it is missing and returns its URL.
// With a suffix, it drops and recreates "<name>_<suffix>" and leaves the named database alone.
func prepareDatabase(ctx context.Context, databaseURL, suffix string) (string, error) {
	target, err := url.Parse(databaseURL)
	if err != nil {
		return "", errUnreachable
	}
	maintenance := *target
	maintenance.Path = "/postgres"
	connection, err := pgx.Connect(ctx, maintenance.String())
	if err != nil {
		return "", errUnreachable
	}
	defer func() { _ = connection.Close(ctx) }()

	if suffix != "" {
		target.Path += "_" + suffix
	}
	name := strings.TrimPrefix(target.Path, "/")
	identifier := pgx.Identifier{name}.Sanitize()
	if suffix != "" {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return "", fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil || exists {
		return target.String(), err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	return target.String(), nil
}

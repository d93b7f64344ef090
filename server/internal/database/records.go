package database

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/apperror"
)

// ForUpdate locks the selected rows until the transaction ends, without blocking foreign key checks on them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// Find loads one record of an organization. A missing row becomes a 404.
func Find[Record any](query *gorm.DB, orgID, id uuid.UUID) (Record, error) {
	var record Record
	err := query.Where("org_id = ? AND id = ?", orgID, id).Take(&record).Error
	return record, err
}

// Lock is Find with a row lock.
func Lock[Record any](query *gorm.DB, orgID, id uuid.UUID) (Record, error) {
	return Find[Record](query.Clauses(ForUpdate), orgID, id)
}

// CreateOnce inserts a record whose id is the request's clientId.
// For a repeated request it loads the stored row into record and returns false.
func CreateOnce[Record any](query *gorm.DB, orgID, id uuid.UUID, record *Record) (isCreated bool, err error) {
	if id == uuid.Nil {
		return false, apperror.ErrInvalid.WithField("clientId")
	}
	result := query.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(record)
	if result.Error != nil || result.RowsAffected == 1 {
		return result.Error == nil, result.Error
	}
	*record, err = Find[Record](query, orgID, id)
	return false, err
}

// RequireAll returns ErrNotFound unless every id is a row of the organization in table.
// It guards uuid[] columns, which cannot have foreign keys.
func RequireAll(query *gorm.DB, table string, orgID uuid.UUID, ids UUIDArray) error {
	uniqueIDs := ids.Unique()
	if len(uniqueIDs) == 0 {
		return nil
	}
	var rowCount int64
	if err := query.Table(table).Where("org_id = ? AND id = ANY(?)", orgID, uniqueIDs).Count(&rowCount).Error; err != nil {
		return err
	}
	if int(rowCount) != len(uniqueIDs) {
		return apperror.ErrNotFound
	}
	return nil
}

// ScanRows reads up to maxRowCount rows into the pointers that listTargets returns for a record.
// It is for hot queries with many rows, where the reflection of GORM's Find costs more than the query.
func ScanRows[Record any](query *gorm.DB, maxRowCount int, listTargets func(*Record) []any) ([]Record, error) {
	records := make([]Record, 0, maxRowCount)
	var record, zero Record
	err := ScanEachRow(query.Limit(maxRowCount), listTargets(&record), func() {
		records, record = append(records, record), zero
	})
	return records, err
}

// ScanEachRow reads each row of query into targets, and then calls handleRow.
func ScanEachRow(query *gorm.DB, targets []any, handleRow func()) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		handleRow()
	}
	return rows.Err()
}

// IsDeadlock reports whether PostgreSQL rolled the transaction back to end a deadlock.
func IsDeadlock(err error) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == "40P01"
}

// MapConstraint returns problem when err violates the named constraint or unique index, and err otherwise.
func MapConstraint(err error, constraintName string, problem *apperror.Problem) error {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError && postgresError.ConstraintName == constraintName {
		return problem
	}
	return err
}

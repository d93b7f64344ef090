// Package exporter writes an organization's records to one workbook.
package exporter

import (
	"context"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/spreadsheet"
)

// Service implements the export. It only reads.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// Export returns the sheets that can be imported again and, with history, sheets of the organization's other records.
func (s *Service) Export(ctx context.Context, actor *access.Principal, includesHistory bool) (file endpoint.File, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		// Every sheet shows the same moment.
		if err := query.Exec("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY").Error; err != nil {
			return err
		}
		builder := &sheetBuilder{query: query, actor: actor}
		sheets, err := builder.buildImportableSheets()
		if err != nil {
			return err
		}
		if includesHistory {
			historySheets, err := builder.buildHistorySheets()
			if err != nil {
				return err
			}
			sheets = append(sheets, historySheets...)
		}
		file, err = spreadsheet.WriteXLSX("Growbench "+string(actor.Today()), sheets...)
		return err
	})
	return file, err
}

// RegisterRoutes adds the export.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "exportOrganization", Route: "POST /exports", Permission: access.Administer},
		func(ctx context.Context, actor *access.Principal, input *struct {
			IncludesHistory bool `query:"includesHistory"`
		}) (endpoint.File, error) {
			return s.Export(ctx, actor, input.IncludesHistory)
		})
}

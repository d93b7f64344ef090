package sales

import "growbench/server/internal/database"

// Service implements the package's use cases.
type Service struct {
	db *database.DB
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

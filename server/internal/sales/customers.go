package sales

import (
	"context"
	"strings"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

// Customer is a name that a commitment has used.
type Customer struct {
	Name           string `json:"name"`
	NormalizedName string `json:"-"`
}

// ListCustomers returns a page of the customers whose name contains every word of search.
func (s *Service) ListCustomers(ctx context.Context, actor *access.Principal, search string, request database.PageRequest) (page database.Page[Customer], err error) {
	var cursor string
	if _, err := request.DecodeCursor(&cursor); err != nil {
		return page, err
	}
	var customers []Customer
	err = matchWords(s.db.Use(ctx), "normalized_name", search).Where("org_id = ? AND normalized_name > ?", actor.OrgID, cursor).
		Order("normalized_name").Limit(request.Limit + 1).Find(&customers).Error
	if err != nil {
		return page, err
	}
	return database.NewPage(request, customers, func(customer Customer) string { return customer.NormalizedName })
}

// resolveCustomers returns the stored spelling of each name, ignoring case, accents and spacing. It adds the new names.
func (s *Service) resolveCustomers(ctx context.Context, actor *access.Principal, typedNames ...string) ([]string, error) {
	var names, normalizedNames database.TextArray[string]
	for _, typedName := range typedNames {
		name := strings.Join(strings.Fields(typedName), " ")
		normalizedName := crop.NormalizeSearchText(name)
		if normalizedName == "" {
			return nil, apperror.ErrRequired.WithField("customerName")
		}
		names, normalizedNames = append(names, name), append(normalizedNames, normalizedName)
	}
	query := s.db.Use(ctx)
	err := query.Exec(`INSERT INTO customers (org_id, normalized_name, name)
		SELECT DISTINCT ON (normalized_name) ?::uuid, normalized_name, name
		FROM unnest(?::text[], ?::text[]) WITH ORDINALITY AS input (normalized_name, name, row_number)
		ORDER BY normalized_name, row_number ON CONFLICT DO NOTHING`, actor.OrgID, normalizedNames, names).Error
	if err != nil {
		return nil, err
	}
	var storedNames []string
	err = query.Raw(`SELECT customers.name FROM unnest(?::text[]) WITH ORDINALITY AS input (normalized_name, row_number)
		JOIN customers ON customers.org_id = ? AND customers.normalized_name = input.normalized_name ORDER BY row_number`,
		normalizedNames, actor.OrgID).Scan(&storedNames).Error
	return storedNames, err
}

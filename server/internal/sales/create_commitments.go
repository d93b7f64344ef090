package sales

import (
	"context"
	"fmt"
	"maps"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// Limits of a commitment's texts, in characters.
const (
	MaxCustomerNameLength = 120
	MaxReferenceLength    = 60
)

// CommitmentTerms are the fields that the commitments of one request share.
type CommitmentTerms struct {
	CustomerName string         `json:"customerName" maxLength:"120"`
	Week         calendar.Week  `json:"week"`
	Type         CommitmentType `json:"type" enum:"commitment,reservation,order"`
	Reference    string         `json:"reference,omitempty" maxLength:"60"`
}

// CommitmentLineInput is the quantity of one product.
type CommitmentLineInput struct {
	ProductID uuid.UUID `json:"productId"`
	Qty       int       `json:"qty" minimum:"1" maximum:"100000000"`
}

// CreateCommitmentsInput is the request to enter one commitment for each line.
type CreateCommitmentsInput struct {
	ClientID uuid.UUID `json:"clientId"`
	CommitmentTerms
	Lines []CommitmentLineInput `json:"lines" minItems:"1" maxItems:"200"`
}

// NewCommitment is one row for InsertCommitments.
type NewCommitment struct {
	ID uuid.UUID
	CommitmentTerms
	CommitmentLineInput
}

// SavedCommitments is the result of a write that is stored even when it makes availability negative.
type SavedCommitments struct {
	Commitments []Commitment          `json:"commitments"`
	Warnings    []AvailabilityWarning `json:"warnings"`
}

// CreateCommitments stores the lines. Their ids derive from clientId, so a repeated request adds nothing.
func (s *Service) CreateCommitments(ctx context.Context, actor *access.Principal, input CreateCommitmentsInput) (saved SavedCommitments, err error) {
	if input.ClientID == uuid.Nil {
		return saved, apperror.ErrInvalid.WithField("clientId")
	}
	var ids, productIDs database.UUIDArray
	var rows []NewCommitment
	for index, line := range input.Lines {
		id := uuid.NewSHA1(input.ClientID, fmt.Appendf(nil, "%s:%d", actor.OrgID, index))
		ids, productIDs = append(ids, id), append(productIDs, line.ProductID)
		rows = append(rows, NewCommitment{id, input.CommitmentTerms, line})
	}
	if err := s.InsertCommitments(ctx, actor, rows); err != nil {
		return saved, err
	}
	err = s.db.Use(ctx).Raw(`SELECT commitments.* FROM unnest(?::uuid[]) WITH ORDINALITY AS input (id, row_number)
		JOIN commitments USING (id) WHERE org_id = ? ORDER BY row_number`, ids, actor.OrgID).Scan(&saved.Commitments).Error
	if err != nil {
		return saved, err
	}
	positions, err := s.loadPositions(ctx, actor, productIDs)
	if err != nil {
		return saved, err
	}
	for _, productID := range productIDs.Unique() {
		after := positions[productID]
		before := Position{Totals: maps.Clone(after.Totals), Allocations: after.Allocations}
		for _, commitment := range saved.Commitments {
			if commitment.ProductID == productID {
				before.addDemand(commitment.Week, commitment.Type, -commitment.GetOpenQty())
			}
		}
		saved.Warnings = append(saved.Warnings, listWarnings(productID, before, after, actor.Today().Week())...)
	}
	return saved, nil
}

// InsertCommitments stores any number of open commitments in a fixed number of statements, in the caller's transaction
// when there is one. A row whose ID exists is skipped. The caller checks the permission, the weeks and the text lengths.
func (s *Service) InsertCommitments(ctx context.Context, actor *access.Principal, rows []NewCommitment) error {
	var ids, productIDs database.UUIDArray
	var typedNames []string
	var weeks, types, references database.TextArray[string]
	var quantities pq.Int64Array
	for _, row := range rows {
		ids, productIDs, quantities = append(ids, row.ID), append(productIDs, row.ProductID), append(quantities, int64(row.Qty))
		weeks, types = append(weeks, string(row.Week)), append(types, string(row.Type))
		typedNames, references = append(typedNames, row.CustomerName), append(references, strings.TrimSpace(row.Reference))
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		customerNames, err := s.resolveCustomers(ctx, actor, typedNames...)
		if err != nil {
			return err
		}
		err = s.db.Use(ctx).Exec(`WITH created AS (
				INSERT INTO commitments (org_id, created_at, dispatched_qty, status, id, customer_name, product_id, week, qty, type, reference)
				SELECT ?, ?, 0, 'open', input.* FROM unnest(?::uuid[], ?::text[], ?::uuid[], ?::text[], ?::integer[], ?::text[], ?::text[]) AS input
				ON CONFLICT (id) DO NOTHING RETURNING *
			)
			INSERT INTO commitment_changes (org_id, commitment_id, kind, qty, previous_value, value, cause, reason, is_unresolved, member_id, at)
			SELECT org_id, id, 'create', qty, '', type, '', '', false, ?, created_at FROM created`,
			actor.OrgID, actor.Now, ids, database.TextArray[string](customerNames), productIDs, weeks, quantities, types, references, actor.MemberID).Error
		if err != nil {
			return err
		}
		return s.publishChange(ctx, actor)
	})
}

package importer

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

const commitmentKeyCount = 4

var commitmentTypes = []sales.CommitmentType{sales.TypeCommitment, sales.TypeReservation, sales.TypeOrder}

// commitmentKey matches a row to a stored commitment. A quantity or type that is left empty matches any.
type commitmentKey struct {
	customerName, reference string
	productID               uuid.UUID
	week                    calendar.Week
	openQty, qty            int
	commitmentType          sales.CommitmentType
}

// commitmentRow is a row whose cells are valid. Its type is empty when the cell is.
type commitmentRow struct {
	sales.NewCommitment
	source *record
	change ImportChange
	stored *sales.Commitment
}

// listCommitmentKeys returns the keys of a row or a stored commitment, from the closest match to the loosest.
// An export lists the open quantity, and the customer's own list the whole one.
func listCommitmentKeys(terms sales.CommitmentTerms, productID uuid.UUID, openQty, qty int) [commitmentKeyCount]commitmentKey {
	key := commitmentKey{customerName: normalizeName(terms.CustomerName), reference: strings.ToLower(terms.Reference), productID: productID, week: terms.Week}
	keys := [commitmentKeyCount]commitmentKey{key, key, key, key}
	keys[0].openQty, keys[0].commitmentType = openQty, terms.Type
	keys[1].qty = qty
	keys[2].openQty = openQty
	return keys
}

// planCommitments matches rows by customer, product, week and reference. A fulfilled or cancelled match stays as it is.
func (p *plan) planCommitments(ctx context.Context, records []*record) error {
	var commitments []sales.Commitment
	if err := p.db.Use(ctx).Where("org_id = ?", p.actor.OrgID).Order("status <> 'open', dispatched_qty, created_at, id").Find(&commitments).Error; err != nil {
		return err
	}
	batchesByCode, err := p.loadAllocatableBatches(ctx)
	if err != nil {
		return err
	}
	var rows []*commitmentRow
	for _, r := range records {
		if row := p.readCommitment(r); r.refusal == nil {
			rows = append(rows, row)
		}
	}
	matchCommitments(rows, commitments)

	var created []sales.NewCommitment
	allocationsByID := map[uuid.UUID][]sales.AllocationInput{}
	for _, row := range rows {
		if row.stored != nil {
			p.addCommitmentUpdate(row)
		} else if allocationsByID[row.ID] = row.source.readAllocations(row.NewCommitment, batchesByCode); row.source.refusal == nil {
			row.Type = cmp.Or(row.Type, sales.TypeOrder)
			row.change.Detail += " · " + FormatTitle(p.actor.Language, string(row.Type))
			p.summary.Created.add(row.change)
			created = append(created, row.NewCommitment)
		}
	}
	for chunk := range slices.Chunk(created, bulkSize) {
		p.addStep(len(chunk), func(ctx context.Context) error { return p.sales.InsertCommitments(ctx, p.actor, chunk) })
	}
	for _, commitment := range created {
		if allocations := allocationsByID[commitment.ID]; len(allocations) > 0 {
			addRecordCall(p, p.sales.SetAllocations, commitment.ID, sales.AllocationsInput{Allocations: allocations})
		}
	}
	return nil
}

func (p *plan) readCommitment(r *record) *commitmentRow {
	row := &commitmentRow{source: r}
	if row.CustomerName = r.readName("customer", "type"); row.CustomerName == "" {
		r.refuse("customer", apperror.ErrRequired)
	}
	product := p.readProduct(r)
	row.ID, row.Reference = uuid.New(), r.readText("reference")
	row.Week, row.Qty = requireValue(r, "week", r.readWeek("week")), r.readRequiredInteger("quantity", 1, crop.MaxQuantity)
	if types := readChoices(r, "type", commitmentTypes); len(types) > 0 {
		row.Type = types[0]
	}
	if product.ID == uuid.Nil {
		// A new product has no batches, so this refuses any that the row names before the product is planned.
		r.readAllocations(row.NewCommitment, nil)
	}
	if r.refusal == nil {
		row.ProductID = p.ensureProduct(r, product, &p.summary.NewProducts).ID
		row.change = ImportChange{Row: r.row.Number, Label: row.CustomerName, Detail: product.FormatName(), Week: &row.Week, Qty: &row.Qty}
	}
	return row
}

func matchCommitments(rows []*commitmentRow, commitments []sales.Commitment) {
	candidates := newPool[commitmentKey, sales.Commitment]()
	for index, stored := range commitments {
		terms := sales.CommitmentTerms{CustomerName: stored.CustomerName, Week: stored.Week, Type: stored.Type, Reference: stored.Reference}
		keys := listCommitmentKeys(terms, stored.ProductID, stored.GetOpenQty(), stored.Qty)
		candidates.add(&commitments[index], keys[:]...)
	}
	for keyIndex := range commitmentKeyCount {
		for _, row := range rows {
			if row.stored == nil {
				row.stored = candidates.take(listCommitmentKeys(row.CommitmentTerms, row.ProductID, row.Qty, row.Qty)[keyIndex])
			}
		}
	}
}

func (p *plan) addCommitmentUpdate(row *commitmentRow) {
	stored := row.stored
	if row.Qty == stored.GetOpenQty() {
		row.Qty = stored.Qty
	}
	row.Type, row.change.PreviousQty = cmp.Or(row.Type, stored.Type), &stored.Qty
	isChanged := stored.Status == sales.StatusOpen && (row.Qty != stored.Qty || row.Type != stored.Type)
	if isChanged && row.Qty < stored.DispatchedQty {
		row.source.refuse("quantity", sales.ErrBelowDispatched.WithParameters(apperror.Parameters{"dispatchedQty": stored.DispatchedQty}))
		return
	}
	addUpdate(p, isChanged, row.change, p.sales.UpdateCommitment, stored.ID, sales.UpdateCommitmentInput{CommitmentTerms: row.CommitmentTerms, Qty: row.Qty})
}

package crop

import (
	"context"
	"encoding/base64"
	"encoding/json"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
)

// BatchSyncRequest holds the query parameters of a sync.
type BatchSyncRequest struct {
	Cursor string `query:"cursor" maxLength:"2000" doc:"The cursor of the previous response. Absent for a full sync."`
	Limit  int    `query:"limit" minimum:"1" maximum:"2000" default:"2000"`
}

// BatchSyncPage holds batches that changed. A full sync lists active batches; later ones also list those that reached 0.
type BatchSyncPage struct {
	Items   []Batch `json:"items"`
	Cursor  string  `json:"cursor" doc:"Send it with the next request, now when hasMore and later otherwise."`
	HasMore bool    `json:"hasMore"`
	IsReset bool    `json:"isReset" doc:"True on the first page of a full sync, whose pages replace the client's copy."`
}

// syncCursor is a position in a round, which pages through batches by (change_xid, id).
//
// Transactions commit in another order than they get their ids, so the highest id seen is no safe place to resume.
// The next round starts instead at the oldest transaction that was still running when this round began.
type syncCursor struct {
	XID          int64     `json:"xid"`
	BatchID      uuid.UUID `json:"batchId"`
	NextRoundXID int64     `json:"nextRoundXid,omitempty"`
	IsFullSync   bool      `json:"isFullSync,omitempty"`
}

type syncRow struct {
	Batch
	ChangeXID int64
}

func (r *syncRow) listScanTargets() []any { return append(r.Batch.listScanTargets(), &r.ChangeXID) }

// SyncBatches returns the batches that changed since the cursor. It may repeat a change, and never misses one.
func (s *Service) SyncBatches(ctx context.Context, actor *access.Principal, request BatchSyncRequest) (page BatchSyncPage, err error) {
	var cursor syncCursor
	hasCursor, err := database.PageRequest{Cursor: request.Cursor}.DecodeCursor(&cursor)
	if err != nil {
		return page, err
	}
	if cursor.NextRoundXID == 0 {
		var oldestRunningXID int64
		if err := s.db.Use(ctx).Raw("SELECT pg_snapshot_xmin(pg_current_snapshot())::text::bigint").Scan(&oldestRunningXID).Error; err != nil {
			return page, err
		}
		// A cursor from the future was issued before the database was restored from a backup.
		if page.IsReset = !hasCursor || cursor.XID > oldestRunningXID; page.IsReset {
			cursor = syncCursor{IsFullSync: true}
		}
		cursor.NextRoundXID = oldestRunningXID
	}

	query := s.selectBatches(ctx, actor.OrgID).Select(batchColumns+", change_xid::text::bigint AS changed_in").
		Where("(change_xid, id) > (?::bigint::text::xid8, ?)", cursor.XID, cursor.BatchID)
	if cursor.IsFullSync {
		query = query.Where("quantity > 0")
	}
	rows, err := database.ScanRows(query.Order("change_xid, id"), request.Limit+1, (*syncRow).listScanTargets)
	if err != nil {
		return page, err
	}
	if page.HasMore = len(rows) > request.Limit; page.HasMore {
		rows = rows[:request.Limit]
		cursor.XID, cursor.BatchID = rows[len(rows)-1].ChangeXID, rows[len(rows)-1].ID
	} else {
		cursor = syncCursor{XID: cursor.NextRoundXID}
	}
	page.Items = make([]Batch, len(rows))
	for index, row := range rows {
		page.Items[index] = row.Batch
	}
	encodedCursor, err := json.Marshal(cursor)
	page.Cursor = base64.RawURLEncoding.EncodeToString(encodedCursor)
	return page, err
}

package crop

import (
	"net/http"

	"growbench/server/internal/apperror"
)

// The problems of the crop feature.
var (
	ErrStaleBatch      = apperror.Define(http.StatusConflict, "crop.stale_batch", "baseUpdatedAt differs from the updatedAt of parameters.batch")
	ErrExceedsQuantity = apperror.Define(http.StatusUnprocessableEntity, "crop.exceeds_quantity", "qty is above the batch's quantity")
	ErrReasonRequired  = apperror.Define(http.StatusUnprocessableEntity, "crop.reason_required", "A loss or adjustment needs reasonId or reason")
	ErrSameLocation    = apperror.Define(http.StatusUnprocessableEntity, "crop.same_location", "toLocationId is the batch's current location")
	ErrSameProduct     = apperror.Define(http.StatusUnprocessableEntity, "crop.same_product", "Potting on needs another product")
	ErrArchived        = apperror.Define(http.StatusUnprocessableEntity, "crop.archived", "The product or location is archived")
	ErrPottedTooEarly  = apperror.Define(http.StatusUnprocessableEntity, "crop.potted_too_early", "pottedOn is before sownOn")
	ErrHasBatches      = apperror.Define(http.StatusUnprocessableEntity, "crop.has_batches", "The product or location has active batches")
	ErrLastTerm        = apperror.Define(http.StatusUnprocessableEntity, "crop.last_term", "The last growth stage or reason of a kind cannot be archived")
	ErrNotReversible   = apperror.Define(http.StatusUnprocessableEntity, "crop.not_reversible", "Notes, dispatches and reversals cannot be reversed here")
	ErrAlreadyReversed = apperror.Define(http.StatusUnprocessableEntity, "crop.already_reversed", "The event already has a reversal")
	ErrSuperseded      = apperror.Define(http.StatusUnprocessableEntity, "crop.superseded", "A later event replaced the result of this one")
)

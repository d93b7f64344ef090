package announcement

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

type updatePath struct {
	UpdateID uuid.UUID `path:"updateId"`
}

type updateRequest[Body any] struct {
	UpdateID uuid.UUID `path:"updateId"`
	Body     Body
}

// RegisterRoutes adds the operations for recipients and for senders.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	s.registerRecipientRoutes(router)
	s.registerSenderRoutes(router)
}

func (s *Service) registerRecipientRoutes(router *endpoint.Router) {
	tags := []string{receivedTag}
	endpoint.Register(router, endpoint.Operation{ID: "listReceivedUpdates", Route: "GET /updates", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *database.PageRequest) (database.Page[ReceivedUpdate], error) {
			return s.ListReceived(ctx, actor, *input)
		})
	endpoint.Register(router, endpoint.Operation{ID: "countOpenUpdates", Route: "GET /open-update-count", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (OpenUpdateCount, error) {
			return s.CountOpen(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getReceivedUpdate", Route: "GET /updates/{updateId}", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updatePath) (ReceivedUpdate, error) {
			return s.GetReceived(ctx, actor, input.UpdateID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "markUpdateRead", Route: "POST /updates/{updateId}/reading", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updatePath) (ReceivedUpdate, error) {
			return s.MarkRead(ctx, actor, input.UpdateID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "acknowledgeUpdate", Route: "POST /updates/{updateId}/acknowledgement", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updatePath) (ReceivedUpdate, error) {
			return s.Acknowledge(ctx, actor, input.UpdateID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "replyToUpdate", Route: "PUT /updates/{updateId}/reply", Permission: access.UseInbox, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updateRequest[UpdateReplyInput]) (ReceivedUpdate, error) {
			return s.Reply(ctx, actor, input.UpdateID, input.Body)
		})
}

func (s *Service) registerSenderRoutes(router *endpoint.Router) {
	tags := []string{sentTag}
	endpoint.Register(router, endpoint.Operation{ID: "sendUpdate", Route: "POST /sent-updates", Permission: access.SendUpdates, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body SendUpdateInput }) (Update, error) {
			return s.Send(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listSentUpdates", Route: "GET /sent-updates", Permission: access.SendUpdates, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *database.PageRequest) (database.Page[Update], error) {
			return s.ListSent(ctx, actor, *input)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getSentUpdate", Route: "GET /sent-updates/{updateId}", Permission: access.SendUpdates, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updatePath) (Update, error) {
			return s.GetSent(ctx, actor, input.UpdateID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "listUpdateReceipts", Route: "GET /sent-updates/{updateId}/receipts", Permission: access.SendUpdates, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *ReceiptsRequest) (database.Page[UpdateReceipt], error) {
			return s.ListReceipts(ctx, actor, *input)
		})
	endpoint.Register(router, endpoint.Operation{ID: "sendUpdateReminder", Route: "POST /sent-updates/{updateId}/reminder", Permission: access.SendUpdates, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *updatePath) (Update, error) {
			return s.Remind(ctx, actor, input.UpdateID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "withdrawUpdate", Route: "POST /sent-updates/{updateId}/withdrawal", Permission: access.SendUpdates, Tags: []string{sentTag, receivedTag}},
		func(ctx context.Context, actor *access.Principal, input *updateRequest[UpdateWithdrawalInput]) (Update, error) {
			return s.Withdraw(ctx, actor, input.UpdateID, input.Body)
		})
}

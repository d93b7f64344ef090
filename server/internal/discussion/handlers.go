package discussion

import (
	"context"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

const (
	threadsTag  = "Threads"
	messagesTag = "ThreadMessages"
	threadPath  = "/threads/{contextType}/{contextId}"
)

type threadRequest[Body any] struct {
	ThreadContext
	Body Body
}

func defineOperation(id, route string, tags ...string) endpoint.Operation {
	return endpoint.Operation{ID: id, Route: route, Permission: access.ReadCrop, Tags: tags}
}

// RegisterRoutes adds the discussion operations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	endpoint.Register(router, defineOperation("listThreads", "GET /threads", threadsTag), s.ListThreads)
	endpoint.Register(router, defineOperation("countUnreadThreads", "GET /threads/unread", threadsTag),
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (UnreadThreads, error) {
			return s.CountUnread(ctx, actor)
		})
	endpoint.Register(router, defineOperation("getThread", "GET "+threadPath, threadsTag), s.GetThread)
	endpoint.Register(router, defineOperation("listThreadMessages", "GET "+threadPath+"/messages", messagesTag), s.ListMessages)
	endpoint.Register(router, defineOperation("postThreadMessage", "POST "+threadPath+"/messages", threadsTag, messagesTag),
		func(ctx context.Context, actor *access.Principal, input *threadRequest[ThreadMessageInput]) (ThreadMessage, error) {
			return s.PostMessage(ctx, actor, input.ThreadContext, input.Body)
		})
	endpoint.Register(router, defineOperation("addThreadParticipants", "POST "+threadPath+"/participants", threadsTag),
		func(ctx context.Context, actor *access.Principal, input *threadRequest[ThreadParticipantsInput]) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.AddParticipants(ctx, actor, input.ThreadContext, input.Body)
		})
	endpoint.Register(router, defineOperation("leaveThread", "DELETE "+threadPath+"/participants/me", threadsTag),
		func(ctx context.Context, actor *access.Principal, record *ThreadContext) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.LeaveThread(ctx, actor, *record)
		})
	endpoint.Register(router, defineOperation("markThreadRead", "POST "+threadPath+"/read", threadsTag),
		func(ctx context.Context, actor *access.Principal, input *threadRequest[ThreadReadInput]) (endpoint.Empty, error) {
			return endpoint.Empty{}, s.MarkRead(ctx, actor, input.ThreadContext, input.Body)
		})
}

package provisioning

import (
	"context"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

// SetupProgress tells which first steps an organization has taken.
type SetupProgress struct {
	HasArea          bool `json:"hasArea"`
	HasSite          bool `json:"hasSite"`
	HasColleague     bool `json:"hasColleague"`
	HasBatch         bool `json:"hasBatch"`
	HasLeaveGrant    bool `json:"hasLeaveGrant"`
	HasKnowledgeItem bool `json:"hasKnowledgeItem"`
}

// GetSetupProgress returns the state of the admin's set-up checklist.
func (s *Service) GetSetupProgress(ctx context.Context, actor *access.Principal) (progress SetupProgress, err error) {
	err = s.db.Use(ctx).Raw(`SELECT
		EXISTS (SELECT FROM areas WHERE org_id = @org) AS has_area,
		EXISTS (SELECT FROM sites WHERE org_id = @org) AS has_site,
		EXISTS (SELECT FROM members WHERE org_id = @org AND id <> @member) AS has_colleague,
		EXISTS (SELECT FROM batches WHERE org_id = @org) AS has_batch,
		EXISTS (SELECT FROM leave_balances WHERE org_id = @org AND granted_min > 0) AS has_leave_grant,
		EXISTS (SELECT FROM knowledge_items WHERE org_id = @org) AS has_knowledge_item`,
		map[string]any{"org": actor.OrgID, "member": actor.MemberID}).Scan(&progress).Error
	return progress, err
}

// RegisterRoutes adds the set-up checklist's operation.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	endpoint.Register(router, endpoint.Operation{ID: "getSetupProgress", Route: "GET /organization/setup", Permission: access.Administer, Tags: []string{"Areas", "Sites", "Members", "Batches", "Leave", "Knowledge"}},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) (SetupProgress, error) {
			return s.GetSetupProgress(ctx, actor)
		})
}

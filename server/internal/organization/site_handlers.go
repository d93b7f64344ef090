package organization

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/endpoint"
)

type siteRequest[Body any] struct {
	SiteID uuid.UUID `path:"siteId"`
	Body   Body
}

// RegisterSiteRoutes adds the operations for sites and their QR codes.
func (s *Service) RegisterSiteRoutes(router *endpoint.Router) {
	tags := []string{"Sites"}
	endpoint.Register(router, endpoint.Operation{ID: "listSites", Route: "GET /sites", Permission: access.RecordTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, _ *endpoint.Empty) ([]Site, error) {
			return s.ListSites(ctx, actor)
		})
	endpoint.Register(router, endpoint.Operation{ID: "createSite", Route: "POST /sites", Permission: access.AdministerTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body CreateSiteInput }) (Site, error) {
			return s.CreateSite(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "updateSite", Route: "PUT /sites/{siteId}", Permission: access.AdministerTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *siteRequest[UpdateSiteInput]) (Site, error) {
			return s.UpdateSite(ctx, actor, input.SiteID, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getSitePoster", Route: "GET /sites/{siteId}/poster", Permission: access.AdministerTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			SiteID uuid.UUID `path:"siteId"`
		}) (SitePoster, error) {
			return s.GetSitePoster(ctx, actor, input.SiteID)
		})
	endpoint.Register(router, endpoint.Operation{ID: "rotateSiteCode", Route: "POST /sites/{siteId}/rotations", Permission: access.AdministerTime, Tags: tags},
		func(ctx context.Context, actor *access.Principal, input *siteRequest[RotateSiteCodeInput]) (SitePoster, error) {
			return s.RotateSiteCode(ctx, actor, input.SiteID, input.Body)
		})
}

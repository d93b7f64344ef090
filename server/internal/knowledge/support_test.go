package knowledge_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/knowledge"
)

var plainItem = apitest.Body{"isSafety": false}

func createNursery(t *testing.T) (nursery *apitest.Organization, worker *apitest.Member) {
	nursery = apitest.NewServer(t).CreateOrganization()
	return nursery, nursery.CreateMember(access.Worker)
}

func formatItemPath(item knowledge.KnowledgeItem) string {
	return "/knowledge-items/" + item.ID.String()
}

func archiveItem(nursery *apitest.Organization, item knowledge.KnowledgeItem) {
	nursery.Admin.Post(formatItemPath(item)+"/archival", apitest.Body{"reason": "Machine sold"}).RequireOK()
}

func listItems(member *apitest.Member) []knowledge.KnowledgeItem {
	return apitest.Decode[[]knowledge.KnowledgeItem](member.Get("/knowledge-items"))
}

func listAcknowledgements(member *apitest.Member) []knowledge.Acknowledgement {
	return apitest.Decode[[]knowledge.Acknowledgement](member.Get("/acknowledgements"))
}

func listGaps(t *testing.T, member *apitest.Member, item knowledge.KnowledgeItem) []knowledge.SafetyGap {
	ctx := context.Background()
	actor, err := member.Server.Auth.Authenticate(ctx, member.Token)
	require.NoError(t, err)
	gaps, err := knowledge.ListSafetyGaps(member.Server.DB.Use(ctx), actor, []uuid.UUID{member.ID}, []uuid.UUID{item.ID})
	require.NoError(t, err)
	return gaps
}

// reactivateMember deactivates the member and reactivates them an hour later.
func reactivateMember(member *apitest.Member) {
	admin, path := member.Organization.Admin, "/members/"+member.ID.String()
	admin.Post(path+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()
	member.Server.SetNow(member.Server.Now().Add(time.Hour))
	admin.Post(path+"/reactivation", apitest.Body{"startDate": "2027-02-01"}).RequireOK()
}

package planning

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
)

const maxPlanRangeDayCount = 62

// CropNames names the batch and location of an assignment or activity entry. It is empty while the crop module is off.
type CropNames struct {
	BatchCode    string `json:"batchCode,omitempty"`
	ProductName  string `json:"productName,omitempty" doc:"With the product's size."`
	LocationName string `json:"locationName,omitempty" doc:"Of locationId, or else of the batch's location."`
}

// AssignmentDetail is an assignment with what a screen shows about it.
type AssignmentDetail struct {
	Assignment
	CropNames
	Date                 calendar.Date `json:"date"`
	CrewName             string        `json:"crewName,omitempty"`
	DoneQty              float64       `json:"doneQty" doc:"The quantity that all its members have logged."`
	WorkLocationID       *uuid.UUID    `json:"workLocationId,omitempty" doc:"The location that locationName names."`
	RestrictedEntryUntil *time.Time    `json:"-"`
}

// MemberSchedule is a member's published work from yesterday on, with the changes that they have yet to dismiss.
type MemberSchedule struct {
	Assignments []AssignmentDetail `json:"assignments"`
	Changes     []PlanChange       `json:"changes"`
}

// PlanRange selects the plans of one area between two dates, inclusive.
type PlanRange struct {
	AreaID uuid.UUID     `path:"areaId"`
	From   calendar.Date `query:"from" required:"true"`
	To     calendar.Date `query:"to" required:"true"`
}

// CropNameColumns selects CropNames from the tables that JoinCropNames adds.
const CropNameColumns = `batches.code AS batch_code, trim(products.name || ' ' || products.size) AS product_name, locations.name AS location_name`

const hasAssignmentsCondition = "EXISTS (SELECT 1 FROM assignments WHERE plan_id = plans.id AND cancelled_at IS NULL)"

// JoinCropNames is a GORM scope that joins the batch, product and location of a table with batch_id and location_id.
func JoinCropNames(actor *access.Principal, table string) func(*gorm.DB) *gorm.DB {
	hasCrop := actor.HasModule(access.CropModule)
	return func(query *gorm.DB) *gorm.DB {
		return query.Joins("LEFT JOIN batches ON ? AND batches.id = "+table+".batch_id", hasCrop).
			Joins("LEFT JOIN products ON products.id = batches.product_id").
			Joins("LEFT JOIN locations ON ? AND locations.id = coalesce("+table+".location_id, batches.location_id)", hasCrop)
	}
}

// ListPlans returns the plans in the range that hold work.
func (s *Service) ListPlans(ctx context.Context, actor *access.Principal, input PlanRange) (plans []Plan, err error) {
	query := s.db.Use(ctx)
	if err := requireSupervisedArea(query, actor, input.AreaID); err != nil {
		return nil, err
	}
	if input.From.DaysUntil(input.To) >= maxPlanRangeDayCount {
		return nil, apperror.ErrTooHigh.WithField("to").WithParameters(apperror.Parameters{"limit": maxPlanRangeDayCount})
	}
	err = query.Where("org_id = ? AND area_id = ? AND date BETWEEN ? AND ?", actor.OrgID, input.AreaID, input.From, input.To).
		Where(hasAssignmentsCondition).Order("date").Find(&plans).Error
	return plans, err
}

// GetSchedule returns the member's own work. It starts yesterday, for night shifts and work that is logged the next morning.
func (s *Service) GetSchedule(ctx context.Context, actor *access.Principal) (schedule MemberSchedule, err error) {
	query, today := s.db.Use(ctx), actor.Today()
	err = selectPublishedDetails(query, actor).Joins("JOIN assignment_members own ON own.assignment_id = assignments.id").
		Where("own.member_id = ? AND own.date >= ?", actor.MemberID, today.AddDays(-1)).Find(&schedule.Assignments).Error
	if err != nil {
		return schedule, err
	}
	err = query.Where("member_id = ? AND seen_at IS NULL AND date >= ?", actor.MemberID, today).Order("id").Find(&schedule.Changes).Error
	return schedule, err
}

// ListTeamAssignments returns the published work of the supervisor's areas, from yesterday to tomorrow.
func (s *Service) ListTeamAssignments(ctx context.Context, actor *access.Principal) (assignments []AssignmentDetail, err error) {
	err = selectPublishedDetails(s.db.Use(ctx), actor).
		Where("plans.org_id = ? AND plans.date BETWEEN ? AND ?", actor.OrgID, actor.Today().AddDays(-1), actor.Today().AddDays(1)).
		Where("(? OR plans.area_id = ANY(?))", actor.HasRole(access.Admin), actor.AreaIDs).Find(&assignments).Error
	return assignments, err
}

func selectPublishedDetails(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return selectDetails(query, actor).Where("plans.status = ?", StatusPublished)
}

// selectDetails starts a query for AssignmentDetail rows that have not been cancelled, in the order of the day.
// Work that starts together keeps its order in a copy of the plan.
func selectDetails(query *gorm.DB, actor *access.Principal) *gorm.DB {
	return query.Table("assignments").
		Select(`assignments.*, plans.date, crews.name AS crew_name, locations.id AS work_location_id, locations.restricted_entry_until, (
			SELECT coalesce(sum(qty), 0) FROM activity_entries
			WHERE assignment_id = assignments.id AND activity_type_id = assignments.activity_type_id AND voided_at IS NULL
		) AS done_qty, ` + CropNameColumns).
		Joins("JOIN plans ON plans.id = assignments.plan_id").
		Joins("LEFT JOIN crews ON crews.id = assignments.crew_id").
		Scopes(JoinCropNames(actor, "assignments")).
		Where("assignments.cancelled_at IS NULL").
		Order("plans.date, assignments.start, assignments.activity_type_id, assignments.member_ids, assignments.id")
}

package timesheet

import (
	"context"
	"errors"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/leave"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
)

// TimesheetApprovalInput is the request to approve one week.
type TimesheetApprovalInput struct {
	RecordedMin int    `json:"recordedMin" doc:"The total that the approver saw."`
	ApprovedMin int    `json:"approvedMin" minimum:"0" maximum:"10080"`
	Reason      string `json:"reason,omitempty" maxLength:"500" doc:"Required when approvedMin differs from recordedMin."`
}

// TimesheetRejectionInput is the request to send a week back to its member.
type TimesheetRejectionInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// TimesheetReference names a week with the total that the approver saw.
type TimesheetReference struct {
	MemberID    uuid.UUID     `json:"memberId"`
	WeekStart   calendar.Date `json:"weekStart"`
	RecordedMin int           `json:"recordedMin"`
}

// BulkApprovalInput is the request to approve clean sheets as recorded.
type BulkApprovalInput struct {
	Timesheets []TimesheetReference `json:"timesheets" minItems:"1" maxItems:"5000"`
}

// BulkApproval is the result of a bulk approval.
type BulkApproval struct {
	ApprovedCount int `json:"approvedCount" doc:"A sheet that has changed, or is not submitted and clean, is skipped."`
}

// lockedSheet is a sheet that the actor may decide, read under its member's lock.
type lockedSheet struct {
	Timesheet
	record Record
	member organization.Member
}

type approval struct {
	sheet       lockedSheet
	approvedMin int
	reason      string
}

func lockSheets(query *gorm.DB, actor *access.Principal, keys ...sheetKey) ([]lockedSheet, error) {
	memberIDs := make(database.UUIDArray, len(keys))
	for index, key := range keys {
		memberIDs[index] = key.MemberID
	}
	members, err := lockSupervisedMembers(query, actor, memberIDs)
	if err != nil {
		return nil, err
	}
	records, err := findRecords(query, actor.OrgID, keys...)
	if err != nil {
		return nil, err
	}
	summaries, err := summarizeRecords(query, actor, records)
	sheets := make([]lockedSheet, len(summaries))
	for index, summary := range summaries {
		sheets[index] = lockedSheet{summary, records[index], members[summary.MemberID]}
	}
	return sheets, err
}

// Approve approves another member's week, or approves it again. The week need not have been submitted.
func (s *Service) Approve(ctx context.Context, actor *access.Principal, memberID uuid.UUID, date calendar.Date, input TimesheetApprovalInput) error {
	weekStart, err := getBegunWeek(actor, date)
	if err != nil {
		return err
	}
	reason := strings.TrimSpace(input.Reason)
	if reason == "" && input.ApprovedMin != input.RecordedMin {
		return apperror.ErrRequired.WithField("reason")
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		// The organization's row is locked before the members', the order in which members are edited.
		if err := organization.LockWeekStart(s.db.Use(ctx), actor.OrgID); err != nil {
			return err
		}
		sheets, err := lockSheets(s.db.Use(ctx), actor, sheetKey{memberID, weekStart})
		if err != nil {
			return err
		}
		switch sheet := sheets[0]; {
		case sheet.hasIncompleteShift():
			return errIncompleteShift
		case sheet.RecordedMin != input.RecordedMin:
			return errSheetChanged
		case sheet.Status == Approved && *sheet.ApprovedMin == input.ApprovedMin:
			return nil
		default:
			return s.storeApprovals(ctx, actor, []approval{{sheet, input.ApprovedMin, reason}})
		}
	})
}

// errNothingApproved rolls back a bulk approval that skipped every sheet, so that weekStartsOn stays unlocked.
var errNothingApproved = errors.New("no timesheet was submitted, clean and unchanged")

// ApproveClean approves, as recorded, each of the sheets that is submitted, clean and as the approver saw it.
func (s *Service) ApproveClean(ctx context.Context, actor *access.Principal, input BulkApprovalInput) (BulkApproval, error) {
	seenMin := map[sheetKey]int{}
	for _, reference := range input.Timesheets {
		seenMin[sheetKey{reference.MemberID, reference.WeekStart.StartOfWeek(actor.WeekStartsOn)}] = reference.RecordedMin
	}
	var approvals []approval
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		if err := organization.LockWeekStart(s.db.Use(ctx), actor.OrgID); err != nil {
			return err
		}
		sheets, err := lockSheets(s.db.Use(ctx), actor, slices.Collect(maps.Keys(seenMin))...)
		if err != nil {
			return err
		}
		for _, sheet := range sheets {
			if sheet.Status == Submitted && len(sheet.Issues) == 0 && sheet.RecordedMin == seenMin[sheet.record.getKey()] {
				approvals = append(approvals, approval{sheet: sheet, approvedMin: sheet.RecordedMin})
			}
		}
		if len(approvals) == 0 {
			return errNothingApproved
		}
		return s.storeApprovals(ctx, actor, approvals)
	})
	if errors.Is(err, errNothingApproved) {
		return BulkApproval{}, nil
	}
	return BulkApproval{ApprovedCount: len(approvals)}, err
}

func computeBankedMin(approvedMin int, contractMin *int) int {
	if contractMin == nil {
		return 0
	}
	return max(0, approvedMin-*contractMin)
}

// storeApprovals posts only the difference from what an earlier approval of the week banked.
func (s *Service) storeApprovals(ctx context.Context, actor *access.Principal, approvals []approval) error {
	var records []Record
	var toilChanges []leave.ToilChange
	var memberIDs database.UUIDArray
	for _, item := range approvals {
		record := item.sheet.record
		record.ContractMin = getContractMin(actor, record, item.sheet.member)
		record.BankedMin = computeBankedMin(item.approvedMin, record.ContractMin)
		record.Status, record.ApprovedMin, record.ApproverID, record.Reason, record.IsChanged = Approved, &item.approvedMin, &actor.MemberID, item.reason, false
		records, memberIDs = append(records, record), append(memberIDs, record.MemberID)
		toilChanges = append(toilChanges, leave.ToilChange{MemberID: record.MemberID, WeekStart: record.WeekStart, Minutes: record.BankedMin - item.sheet.BankedMin})
	}
	query := s.db.Use(ctx)
	if err := saveTransitions(query, actor, records...); err != nil {
		return err
	}
	if err := s.leave.PostToil(ctx, actor, toilChanges...); err != nil {
		return err
	}
	if err := notifyApprovals(query, actor, approvals); err != nil {
		return err
	}
	return publishChange(query, actor, memberIDs.Unique()...)
}

func notifyApprovals(query *gorm.DB, actor *access.Principal, approvals []approval) error {
	memberIDsByWeek := map[calendar.Date][]uuid.UUID{}
	for _, item := range approvals {
		sheet := item.sheet
		if item.approvedMin == sheet.RecordedMin {
			memberIDsByWeek[sheet.WeekStart] = append(memberIDsByWeek[sheet.WeekStart], sheet.MemberID)
			continue
		}
		err := notification.Notify(query, actor, []uuid.UUID{sheet.MemberID}, adjustedKind, notification.Parameters{
			"actorName": actor.DisplayName, "date": sheet.WeekStart, "approvedMin": item.approvedMin, "recordedMin": sheet.RecordedMin, "reason": item.reason,
		})
		if err != nil {
			return err
		}
	}
	for _, weekStart := range slices.Sorted(maps.Keys(memberIDsByWeek)) {
		err := notification.Notify(query, actor, memberIDsByWeek[weekStart], approvedKind, notification.Parameters{"actorName": actor.DisplayName, "date": weekStart})
		if err != nil {
			return err
		}
	}
	return nil
}

// Reject sends another member's submitted week back to them. The figure of an earlier approval stands.
func (s *Service) Reject(ctx context.Context, actor *access.Principal, memberID uuid.UUID, date calendar.Date, input TimesheetRejectionInput) error {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return err
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		sheets, err := lockSheets(query, actor, sheetKey{memberID, date.StartOfWeek(actor.WeekStartsOn)})
		if err != nil {
			return err
		}
		record := sheets[0].record
		switch status := sheets[0].Status; {
		case status == Rejected && record.Reason == reason:
			return nil
		case status != Submitted:
			return errNotSubmitted
		}
		record.Status, record.ApproverID, record.Reason = Rejected, &actor.MemberID, reason
		if err := saveTransitions(query, actor, record); err != nil {
			return err
		}
		err = notification.Notify(query, actor, []uuid.UUID{memberID}, rejectedKind, notification.Parameters{"actorName": actor.DisplayName, "date": record.WeekStart, "reason": reason})
		if err != nil {
			return err
		}
		return publishChange(query, actor, memberID)
	})
}

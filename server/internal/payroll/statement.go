package payroll

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

func newAmounts() PayrollAmounts {
	return PayrollAmounts{LeaveMin: map[uuid.UUID]int{}, PayoutMin: map[uuid.UUID]int{}}
}

func (a *PayrollAmounts) addFigure(added figure) {
	switch added.Kind {
	case recordedFigure:
		a.RecordedMin += added.Minutes
	case approvedFigure:
		a.ApprovedMin += added.Minutes
	case bankedFigure:
		a.BankedMin += added.Minutes
	case holidayFigure:
		a.HolidayMin += added.Minutes
	case leaveFigure:
		a.LeaveMin[added.LeaveTypeID.UUID] += added.Minutes
	case payoutFigure:
		a.PayoutMin[added.LeaveTypeID.UUID] += added.Minutes
	}
	a.PayableMin = a.ApprovedMin - a.BankedMin
}

// addFigure requires the figures in date order.
func (m *PayrollMember) addFigure(added figure, weekStart calendar.Date, isAdjustment bool) {
	if len(m.Weeks) == 0 || m.Weeks[len(m.Weeks)-1].WeekStart != weekStart {
		m.Weeks = append(m.Weeks, PayrollWeek{WeekStart: weekStart, IsAdjustment: isAdjustment, Amounts: newAmounts()})
	}
	m.Weeks[len(m.Weeks)-1].Amounts.addFigure(added)
	m.Total.addFigure(added)
}

func compareFigures(left, right figure) int {
	return cmp.Or(bytes.Compare(left.MemberID[:], right.MemberID[:]), cmp.Compare(left.Date, right.Date), cmp.Compare(left.Kind, right.Kind),
		bytes.Compare(left.LeaveTypeID.UUID[:], right.LeaveTypeID.UUID[:]))
}

// computeChecksum covers only what is paid, so a clock event in an unapproved week does not invalidate a preview.
func computeChecksum(sortedFigures []figure) string {
	hash := sha256.New()
	for _, item := range sortedFigures {
		if slices.Contains(adjustableKinds, item.Kind) {
			_, _ = fmt.Fprintln(hash, item.MemberID, item.Date, item.Kind, item.LeaveTypeID.UUID, item.Minutes) // A hash never fails to write.
		}
	}
	return hex.EncodeToString(hash.Sum(nil))
}

func groupByMember(figures []figure) map[uuid.UUID][]figure {
	groups := map[uuid.UUID][]figure{}
	for _, item := range figures {
		groups[item.MemberID] = append(groups[item.MemberID], item)
	}
	return groups
}

// buildStatement totals the figures by member and week.
func buildStatement(query *gorm.DB, actor *access.Principal, weeks dateRange, figures []figure) (PayrollStatement, error) {
	slices.SortFunc(figures, compareFigures)
	statement := PayrollStatement{FirstDate: weeks.first, LastDate: weeks.last, Checksum: computeChecksum(figures), Total: newAmounts(), figures: figures}
	figuresByMember := groupByMember(figures)
	var memberIDs, leaveTypeIDs database.UUIDArray
	for memberID := range figuresByMember {
		memberIDs = append(memberIDs, memberID)
	}
	err := query.Table("members").Where("org_id = ? AND id = ANY(?)", actor.OrgID, memberIDs).Order("display_name, id").Find(&statement.Members).Error
	if err != nil {
		return statement, err
	}
	for index := range statement.Members {
		member := &statement.Members[index]
		member.Total = newAmounts()
		for _, item := range figuresByMember[member.ID] {
			weekStart := item.Date.StartOfWeek(actor.WeekStartsOn)
			if item.Kind == unapprovedFigure || item.Kind == changedFigure {
				statement.UnapprovedWeeks = append(statement.UnapprovedWeeks, UnapprovedWeek{
					MemberID: member.ID, DisplayName: member.DisplayName, WeekStart: weekStart, HasEarlierApproval: item.Kind == changedFigure,
				})
				continue
			}
			member.addFigure(item, weekStart, weekStart < weeks.first)
			statement.Total.addFigure(item)
			if item.LeaveTypeID.Valid {
				leaveTypeIDs = append(leaveTypeIDs, item.LeaveTypeID.UUID)
			}
		}
	}
	err = query.Table("leave_types").Where("org_id = ? AND id = ANY(?)", actor.OrgID, leaveTypeIDs.Unique()).Find(&statement.LeaveTypes).Error
	slices.SortFunc(statement.LeaveTypes, func(left, right PayrollLeaveType) int {
		return cmp.Compare(actor.Localize(left.Name), actor.Localize(right.Name))
	})
	return statement, err
}

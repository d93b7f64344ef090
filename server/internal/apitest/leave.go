package apitest

import (
	"fmt"

	"github.com/google/uuid"

	"growbench/server/internal/database"
	"growbench/server/internal/leave"
	"growbench/server/internal/translation"
)

// The English names of the default leave types.
const (
	AnnualLeave = "Annual leave"
	ToilLeave   = "Time off in lieu"
	UnpaidLeave = "Unpaid leave"
	SickLeave   = "Sick leave"
)

// GetLeaveTypeID returns the id of the leave type with this English name.
func (o *Organization) GetLeaveTypeID(name string) uuid.UUID {
	for _, leaveType := range Decode[[]leave.LeaveType](o.Admin.Get("/leave-types")) {
		if leaveType.Name[translation.English] == name {
			return leaveType.ID
		}
	}
	o.Server.t.Fatalf("no leave type is named %q", name)
	return uuid.Nil
}

// CreateHoliday adds a holiday on the date.
func (o *Organization) CreateHoliday(date string) leave.Holiday {
	return Decode[leave.Holiday](o.Admin.Post("/holidays", Body{"clientId": uuid.New(), "date": date, "name": "Holiday"}))
}

// BuildLeaveBody returns a request for the type between two dates.
func (o *Organization) BuildLeaveBody(typeName, from, to string, overrides ...Body) Body {
	return Merge(Body{"clientId": uuid.New(), "leaveTypeId": o.GetLeaveTypeID(typeName), "from": from, "to": to}, overrides...)
}

// BuildAdjustmentBody returns an adjustment of the member's balance.
func (m *Member) BuildAdjustmentBody(kind leave.EntryKind, typeName string, minutes int, overrides ...Body) Body {
	return Merge(Body{
		"clientId": uuid.New(), "leaveTypeId": m.Organization.GetLeaveTypeID(typeName), "memberIds": []uuid.UUID{m.ID}, "kind": kind, "minutes": minutes, "note": "Test",
	}, overrides...)
}

// AdjustLeave has the admin post a grant, correction, expiry or payout for the member, dated today.
func (m *Member) AdjustLeave(kind leave.EntryKind, typeName string, minutes int) {
	m.Organization.Admin.Post("/leave-adjustments", m.BuildAdjustmentBody(kind, typeName, minutes)).RequireOK()
}

// ListLeaveLedger returns the member's entries of a paid type as the admin sees them, newest first.
func (m *Member) ListLeaveLedger(typeName string) []leave.LeaveLedgerItem {
	path := fmt.Sprintf("/leave-types/%s/ledger?limit=200&memberId=%s", m.Organization.GetLeaveTypeID(typeName), m.ID)
	return Decode[database.Page[leave.LeaveLedgerItem]](m.Organization.Admin.Get(path)).Items
}

// ReverseLeaveEntry has the admin reverse a ledger entry.
func (o *Organization) ReverseLeaveEntry(entry leave.LeaveLedgerItem) Response {
	return o.Admin.Post(fmt.Sprintf("/leave-ledger/%d/reversal", entry.ID), Body{"reason": "Wrong person"})
}

// RequestLeave stores a pending request of the member. A paid type needs a grant first.
func (m *Member) RequestLeave(typeName, from, to string, overrides ...Body) leave.LeaveRequest {
	return Decode[leave.LeaveRequest](m.Post("/leave-requests", m.Organization.BuildLeaveBody(typeName, from, to, overrides...)))
}

// RecordLeave has the admin record approved leave for the member. A paid type needs a grant first.
func (m *Member) RecordLeave(typeName, from, to string, overrides ...Body) leave.LeaveRequest {
	return Decode[leave.LeaveRequest](m.Organization.Admin.Post("/members/"+m.ID.String()+"/leave", m.Organization.BuildLeaveBody(typeName, from, to, overrides...)))
}

// GetLeaveBalance returns the member's balance of a paid type.
func (m *Member) GetLeaveBalance(typeName string) leave.LeaveBalanceSummary {
	for _, balance := range Decode[[]leave.LeaveBalanceSummary](m.Get("/leave-balances")) {
		if balance.LeaveType.Name[translation.English] == typeName {
			return balance
		}
	}
	m.Server.t.Fatalf("member %s has no balance of %q", m.ID, typeName)
	return leave.LeaveBalanceSummary{}
}

package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
	"growbench/server/internal/organization"
)

// LeaveRequestInput is the request to ask for leave, or to record it for another member.
type LeaveRequestInput struct {
	ClientID uuid.UUID `json:"clientId"`
	LeavePeriod
	Reason string `json:"reason,omitempty" maxLength:"500"`
}

// LeaveReasonInput is the request to reject or cancel leave.
type LeaveReasonInput struct {
	Reason string `json:"reason,omitempty" maxLength:"500" doc:"Optional only when members cancel their own leave."`
}

// requestChange is a request being written by actor, under its member's lock.
type requestChange struct {
	query     *gorm.DB
	actor     *access.Principal
	member    organization.Member
	leaveType LeaveType
	request   LeaveRequest
}

// RequestLeave stores a pending request for the actor.
func (s *Service) RequestLeave(ctx context.Context, actor *access.Principal, input LeaveRequestInput) (LeaveRequest, error) {
	return s.createRequest(ctx, actor, actor.MemberID, input, func(change *requestChange) error {
		return change.notifySupervisors(requestedNotification)
	})
}

// RecordLeave stores approved leave for another member.
func (s *Service) RecordLeave(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input LeaveRequestInput) (LeaveRequest, error) {
	if memberID == actor.MemberID || memberID == uuid.Nil {
		return LeaveRequest{}, apperror.ErrForbidden
	}
	return s.createRequest(ctx, actor, memberID, input, func(change *requestChange) error { return change.approve(recordedNotification) })
}

// ApproveRequest approves a pending request and deducts its cost. Repeating the call changes nothing.
func (s *Service) ApproveRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID) (LeaveRequest, error) {
	return s.decideRequest(ctx, actor, requestID, Approved, func(change *requestChange) error {
		if !change.leaveType.IsUnpaid {
			balance, err := getBalance(change.query, change.leaveType, change.member.ID)
			if err != nil {
				return err
			}
			if change.request.Minutes > balance.Minutes {
				return newBalanceProblem(change.request.Minutes, balance.Minutes)
			}
		}
		return change.approve(approvedNotification)
	})
}

// RejectRequest rejects a pending request. Repeating the call changes nothing.
func (s *Service) RejectRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID, input LeaveReasonInput) (LeaveRequest, error) {
	return s.decideRequest(ctx, actor, requestID, Rejected, func(change *requestChange) (err error) {
		request := &change.request
		if request.RejectionReason, err = apperror.TrimRequired("reason", input.Reason); err != nil {
			return err
		}
		request.Status, request.DeciderID, request.DecidedAt = Rejected, &actor.MemberID, &actor.Now
		return change.saveAndNotifyMember(rejectedNotification)
	})
}

// CancelRequest cancels pending or approved leave, and restores what approval deducted. Repeating the call changes nothing.
func (s *Service) CancelRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID, input LeaveReasonInput) (LeaveRequest, error) {
	return s.changeRequest(ctx, actor, requestID, func(change *requestChange) error {
		request := &change.request
		isOwn, wasApproved, reason := request.MemberID == actor.MemberID, request.Status == Approved, strings.TrimSpace(input.Reason)
		switch {
		case request.Status == Cancelled:
			return nil
		case request.Status == Rejected:
			return errAlreadyDecided
		case !request.isCancellableBy(actor):
			return apperror.ErrForbidden
		case !isOwn && reason == "":
			return apperror.ErrRequired.WithField("reason")
		}
		switch err := change.cancel(reason); {
		case err != nil:
			return err
		case !isOwn:
			return change.notify([]uuid.UUID{request.MemberID}, cancelledNotification)
		case wasApproved:
			return change.notifySupervisors(withdrawnNotification)
		}
		return nil
	})
}

// isCancellableBy assumes that the actor is the request's member or supervises them.
func (r LeaveRequest) isCancellableBy(actor *access.Principal) bool {
	return r.Status == Pending || (r.Status == Approved && (r.MemberID != actor.MemberID || r.From > actor.Today()))
}

// createRequest stores a pending request and then calls finish, unless the clientId is already stored.
func (s *Service) createRequest(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input LeaveRequestInput, finish func(*requestChange) error) (LeaveRequest, error) {
	change := requestChange{actor: actor}
	err := s.db.Transact(ctx, func(ctx context.Context) (err error) {
		change.query = s.db.Use(ctx)
		if change.member, err = findAccessibleMember(change.query.Clauses(database.ForUpdate), actor, memberID); err != nil {
			return err
		}
		stored := change.query.Where("member_id = ? AND id = ?", memberID, input.ClientID).Find(&change.request)
		if stored.Error != nil || stored.RowsAffected > 0 {
			return stored.Error
		}
		if change.leaveType, err = database.Find[LeaveType](change.query, actor.OrgID, input.LeaveTypeID); err != nil {
			return err
		}
		quote, err := s.buildQuote(ctx, actor, change.member, change.leaveType, input.LeavePeriod)
		if err != nil {
			return err
		}
		if quote.Refusal != nil {
			return quote.Refusal
		}
		if err := change.insert(input, quote); err != nil {
			return err
		}
		return finish(&change)
	})
	return change.request, err
}

func (s *Service) changeRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID, apply func(*requestChange) error) (LeaveRequest, error) {
	change := requestChange{actor: actor}
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		change.query = s.db.Use(ctx)
		unlocked, err := database.Find[LeaveRequest](change.query, actor.OrgID, requestID)
		if err != nil {
			return err
		}
		if change.member, err = findAccessibleMember(change.query.Clauses(database.ForUpdate), actor, unlocked.MemberID); err != nil {
			return err
		}
		// The status may have changed while this transaction waited for the member's lock.
		if change.request, err = database.Find[LeaveRequest](change.query, actor.OrgID, requestID); err != nil {
			return err
		}
		if change.leaveType, err = database.Find[LeaveType](change.query, actor.OrgID, unlocked.LeaveTypeID); err != nil {
			return err
		}
		return apply(&change)
	})
	return change.request, err
}

func (s *Service) decideRequest(ctx context.Context, actor *access.Principal, requestID uuid.UUID, decision Status, apply func(*requestChange) error) (LeaveRequest, error) {
	return s.changeRequest(ctx, actor, requestID, func(change *requestChange) error {
		switch {
		case change.member.ID == actor.MemberID:
			return apperror.ErrForbidden
		case change.request.Status == decision:
			return nil
		case change.request.Status != Pending:
			return errAlreadyDecided
		}
		return apply(change)
	})
}

func (c *requestChange) insert(input LeaveRequestInput, quote LeaveQuote) error {
	if input.ClientID == uuid.Nil {
		return apperror.ErrInvalid.WithField("clientId")
	}
	c.request = LeaveRequest{
		ID: input.ClientID, OrgID: c.actor.OrgID, MemberID: c.member.ID, LeaveTypeID: c.leaveType.ID, From: input.From, To: input.To,
		Minutes: quote.Minutes, Reason: strings.TrimSpace(input.Reason), Status: Pending, CreatedBy: c.actor.MemberID, CreatedAt: c.actor.Now,
	}
	if input.PartDayMin > 0 {
		c.request.PartDayMin = &input.PartDayMin
	}
	if err := c.query.Create(&c.request).Error; err != nil {
		return err
	}
	for index := range quote.Days {
		quote.Days[index].OrgID, quote.Days[index].RequestID = c.request.OrgID, c.request.ID
	}
	if err := c.query.Create(quote.Days).Error; err != nil {
		return err
	}
	return c.publish()
}

func (c *requestChange) approve(kind notification.Kind) error {
	c.request.Status, c.request.DeciderID, c.request.DecidedAt = Approved, &c.actor.MemberID, &c.actor.Now
	if err := c.postEntry(LeaveEntry, -c.request.Minutes); err != nil {
		return err
	}
	return c.saveAndNotifyMember(kind)
}

// cancel restores what approval deducted.
func (c *requestChange) cancel(reason string) error {
	if c.request.Status == Approved {
		if err := c.postEntry(CancellationEntry, c.request.Minutes); err != nil {
			return err
		}
	}
	c.request.Status, c.request.CancelledBy, c.request.CancelledAt, c.request.CancellationReason = Cancelled, &c.actor.MemberID, &c.actor.Now, reason
	return c.save()
}

func (c *requestChange) postEntry(kind EntryKind, minutes int) error {
	if c.leaveType.IsUnpaid {
		return nil
	}
	return postEntries(c.query, c.actor, c.leaveType.ID, []LeaveLedgerEntry{
		{MemberID: c.member.ID, Kind: kind, Minutes: minutes, Date: c.request.From, RequestID: &c.request.ID},
	})
}

func (c *requestChange) save() error {
	if err := c.query.Select("*").Updates(&c.request).Error; err != nil {
		return err
	}
	return c.publish()
}

// publish refreshes the phones of the member and of everyone who supervises them.
func (c *requestChange) publish() error {
	var recipientIDs []uuid.UUID
	err := organization.SelectManagers(c.query, c.actor.OrgID).Where("? = ANY(roles) OR area_ids && ?", access.Admin, c.member.AreaIDs).Pluck("id", &recipientIDs).Error
	if err != nil {
		return err
	}
	return publishChange(c.query, database.UUIDArray(append(recipientIDs, c.member.ID)).Unique(), requestTags...)
}

func (c *requestChange) saveAndNotifyMember(kind notification.Kind) error {
	if err := c.save(); err != nil {
		return err
	}
	return c.notify([]uuid.UUID{c.member.ID}, kind)
}

func (c *requestChange) notifySupervisors(kind notification.Kind) error {
	supervisorIDs, err := organization.ListSupervisorIDs(c.query, c.member)
	if err != nil {
		return err
	}
	return c.notify(supervisorIDs, kind)
}

func (c *requestChange) notify(recipientIDs []uuid.UUID, kind notification.Kind) error {
	return notification.Notify(c.query, c.actor, recipientIDs, kind, notification.Parameters{
		"requestId": c.request.ID, "actorName": c.actor.DisplayName, "leaveType": c.leaveType.Name, "fromDate": c.request.From, "costMin": c.request.Minutes,
	})
}

package exporter

import "slices"

// historyQueries are the sheets that follow the importable ones. They never select a credential, which a badge's id also is.
var historyQueries = slices.Concat(cropQueries, timeQueries, workQueries, settingQueries)

// cropQueries select the history of plants and their sale.
var cropQueries = []sheetQuery{
	{
		titleKey: "batchHistory", table: "batch_events", joins: "JOIN batches ON batches.id = batch_id", order: "at, sequence",
		columns: []column{
			{"time", "at", instantCell}, {"batchCode", "batch_id", nameCell}, {"product", "product_id", nameCell}, {"event", "kind", choiceCell},
			{"change", "delta", plainCell}, {"quantityAfter", "quantity_after", plainCell}, {"reason", "reason_id", nameCell},
			{"otherReason", "reason", plainCell}, {"from", "from_location_id", nameCell}, {"to", "to_location_id", nameCell},
			{"stage", "batch_events.stage", nameCell}, {"readyWeek", "batch_events.ready_week", plainCell},
			{"relatedBatch", "related_batch_id", nameCell}, {"note", "note", plainCell},
			{"reversed", "batch_events.id IN (SELECT reversed_event_id FROM batch_events WHERE org_id = @orgID)", flagCell},
			{"enteredBy", "member_id", nameCell},
		},
	},
	{
		titleKey: "emptyBatches", table: "batches", joins: batchJoins, condition: "quantity = 0", order: "normalized_code",
		columns: batchColumns,
	},
	{
		titleKey: "entryRestrictions", table: "entry_restrictions", order: "at, id",
		columns: []column{
			{"time", "at", instantCell}, {"location", "location_id", nameCell}, {"restrictedUntil", "restricted_entry_until", instantCell},
			{"note", "note", plainCell}, {"enteredBy", "member_id", nameCell},
		},
	},
	{
		titleKey: "reviewLists", table: "review_lists", order: "created_at, id",
		columns: []column{
			{"title", "name", plainCell}, {"dueDate", "due_on", dateCell}, {"status", "status", choiceCell}, {"area", "area_ids", nameCell},
			{"time", "created_at", instantCell}, {"enteredBy", "created_by", nameCell}, {"reason", "cancel_reason", plainCell},
		},
	},
	{
		titleKey: "reviewedBatches", table: "review_items", joins: "JOIN review_lists ON review_lists.id = review_list_id", order: "created_at, review_list_id, batch_id",
		columns: []column{
			{"title", "name", plainCell}, {"batchCode", "batch_id", nameCell}, {"status", "review_items.status", choiceCell},
			{"time", "at", instantCell}, {"enteredBy", "member_id", nameCell},
		},
	},
	{
		titleKey: "discussions", table: "thread_messages", joins: "JOIN threads ON threads.id = thread_id", order: "created_at, thread_id, sequence",
		columns: []column{
			{"time", "created_at", instantCell}, {"about", "context_id", nameCell}, {"person", "member_id", nameCell}, {"text", "text", plainCell},
		},
	},
	{
		titleKey: "allCommitments", table: "commitments", order: "week, customer_name, id",
		columns: []column{
			{"customer", "commitments.customer_name", plainCell}, {"product", "commitments.product_id", nameCell},
			{"week", "commitments.week", plainCell}, {"reference", "commitments.reference", plainCell}, {"type", "type", choiceCell},
			{"quantity", "qty", plainCell}, {"dispatched", "dispatched_qty", plainCell}, {"status", "status", choiceCell},
		},
	},
	{
		titleKey: "commitmentHistory", table: "commitment_changes", joins: "JOIN commitments ON commitments.id = commitment_id", order: "at, commitment_changes.id",
		columns: []column{
			{"time", "at", instantCell}, {"customer", "commitments.customer_name", plainCell}, {"product", "commitments.product_id", nameCell},
			{"week", "commitments.week", plainCell}, {"reference", "commitments.reference", plainCell}, {"event", "kind", choiceCell},
			{"quantity", "nullif(commitment_changes.qty, 0)", plainCell}, {"batchCode", "batch_id", nameCell},
			{"type", "CASE WHEN kind IN ('create', 'type') THEN value END", choiceCell},
			{"from", "CASE WHEN kind <> 'type' THEN previous_value END", plainCell},
			{"to", "CASE WHEN kind NOT IN ('create', 'type') THEN value END", plainCell}, {"reason", "reason", plainCell},
			{"enteredBy", "member_id", nameCell},
		},
	},
	{
		titleKey: "dispatches", table: "dispatch_lines", joins: "JOIN commitments ON commitments.id = commitment_id JOIN dispatches ON dispatches.id = dispatch_id", order: "number, commitment_id, batch_id",
		columns: []column{
			{"deliveryNote", "number", plainCell}, {"time", "at", instantCell}, {"customer", "commitments.customer_name", plainCell},
			{"product", "commitments.product_id", nameCell}, {"week", "commitments.week", plainCell}, {"reference", "commitments.reference", plainCell},
			{"batchCode", "batch_id", nameCell}, {"quantity", "dispatch_lines.qty", plainCell}, {"enteredBy", "member_id", nameCell},
			{"reversed", "reversed_at", instantCell}, {"reason", "reversal_reason", plainCell},
		},
	},
}

// timeQueries select clock times, hours, pay and leave.
var timeQueries = []sheetQuery{
	{
		titleKey: "clockTimes", table: "clock_events", order: "at, sequence",
		columns: []column{
			{"time", "at", instantCell}, {"person", "member_id", nameCell}, {"event", "kind", choiceCell}, {"site", "site_id", nameCell},
			{"manual", "manual", flagCell}, {"flags", "flags", choiceCell}, {"enteredBy", "entered_by", nameCell}, {"reason", "reason", plainCell},
			{"voided", "voided_at", instantCell}, {"voidedBy", "voided_by", nameCell}, {"voidReason", "void_reason", plainCell},
		},
	},
	{
		titleKey: "timesheets", table: "timesheets", order: "week_start, member_id",
		columns: []column{
			{"week", "week_start", dateCell}, {"person", "member_id", nameCell}, {"status", "status", choiceCell},
			{"approvedHours", "approved_min", hoursCell}, {"bankedHours", "banked_min", hoursCell}, {"contractHours", "contract_min", hoursCell},
			{"decidedBy", "approver_id", nameCell}, {"reason", "reason", plainCell},
		},
	},
	{
		titleKey: "timesheetHistory", table: "timesheet_events", order: "at, id",
		columns: []column{
			{"time", "at", instantCell}, {"person", "member_id", nameCell}, {"week", "week_start", dateCell}, {"event", "kind", choiceCell},
			{"approvedHours", "approved_min", hoursCell}, {"reason", "reason", plainCell}, {"enteredBy", "actor_id", nameCell},
		},
	},
	{
		titleKey: "timeReports", table: "time_reports", order: "created_at, id",
		columns: []column{
			{"date", "date", dateCell}, {"person", "member_id", nameCell}, {"type", "kind", choiceCell}, {"text", "message", plainCell},
			{"reply", "reply", plainCell}, {"decidedBy", "resolver_id", nameCell},
		},
	},
	{
		titleKey: "paidPeriods", table: "payroll_periods", order: "sequence",
		columns: []column{
			{"firstDay", "from_date", dateCell}, {"lastDay", "to_date", dateCell}, {"hours", "payable_min", hoursCell}, {"time", "paid_at", instantCell},
			{"enteredBy", "payer_id", nameCell}, {"voided", "voided_at", instantCell}, {"voidedBy", "voider_id", nameCell},
			{"voidReason", "void_reason", plainCell},
		},
	},
	{
		titleKey: "paidHours", table: "payroll_figures", joins: "JOIN payroll_periods ON payroll_periods.id = period_id", order: "sequence, payroll_figures.id",
		columns: []column{
			{"firstDay", "from_date", dateCell}, {"lastDay", "to_date", dateCell}, {"person", "member_id", nameCell}, {"date", "date", dateCell},
			{"type", "kind", choiceCell}, {"leaveType", "leave_type_id", nameCell}, {"hours", "minutes", hoursCell}, {"note", "shift_times", plainCell},
			{"voided", "voided_at", instantCell},
		},
	},
	{
		titleKey: "leaveRequests", table: "leave_requests", order: "from_date, id",
		columns: []column{
			{"person", "member_id", nameCell}, {"leaveType", "leave_type_id", nameCell}, {"firstDay", "from_date", dateCell},
			{"lastDay", "to_date", dateCell}, {"hours", "minutes", hoursCell}, {"status", "status", choiceCell}, {"note", "reason", plainCell},
			{"decidedBy", "decider_id", nameCell}, {"reason", "concat(rejection_reason, cancellation_reason)", plainCell},
		},
	},
	{
		titleKey: "leaveBalances", table: "leave_balances", order: "member_id, leave_type_id",
		columns: []column{
			{"person", "member_id", nameCell}, {"leaveType", "leave_type_id", nameCell}, {"hours", "minutes", hoursCell},
		},
	},
	{
		titleKey: "leaveHistory", table: "leave_ledger_entries", order: "id",
		columns: []column{
			{"date", "date", dateCell}, {"person", "member_id", nameCell}, {"leaveType", "leave_type_id", nameCell}, {"event", "kind", choiceCell},
			{"hours", "minutes", hoursCell}, {"balance", "balance_min", hoursCell}, {"note", "note", plainCell}, {"enteredBy", "actor_id", nameCell},
		},
	},
}

// workQueries select planned and logged work, instructions and updates.
var workQueries = []sheetQuery{
	{
		titleKey: "plannedWork", table: "assignments", joins: "JOIN plans ON plans.id = plan_id", order: "date, start, assignments.id",
		columns: []column{
			{"date", "date", dateCell}, {"start", "to_char(start, 'HH24:MI')", plainCell}, {"hours", "duration_min", hoursCell},
			{"area", "area_id", nameCell}, {"activity", "activity_type_id", nameCell}, {"members", "member_ids", nameCell},
			{"crew", "crew_id", nameCell}, {"target", "target_qty", decimalCell}, {"batchCode", "batch_id", nameCell},
			{"location", "location_id", nameCell}, {"note", "note", plainCell},
			{"status", "CASE WHEN cancelled_at IS NULL THEN status ELSE 'cancelled' END", choiceCell}, {"reason", "cancel_reason", plainCell},
		},
	},
	{
		titleKey: "loggedWork", table: "activity_entries", order: "start_at, id",
		columns: []column{
			{"start", "start_at", instantCell}, {"finish", "end_at", instantCell}, {"hours", "extract(epoch FROM end_at - start_at) / 60", hoursCell},
			{"person", "member_id", nameCell}, {"activity", "activity_type_id", nameCell}, {"quantity", "qty", decimalCell},
			{"batchCode", "batch_id", nameCell}, {"location", "location_id", nameCell}, {"note", "note", plainCell},
			{"enteredBy", "entered_by", nameCell}, {"voided", "voided_at", instantCell}, {"voidedBy", "voided_by", nameCell},
			{"voidReason", "void_reason", plainCell},
		},
	},
	{
		titleKey: "instructions", table: "knowledge_revisions", joins: `JOIN knowledge_items ON knowledge_items.id = item_id,
jsonb_object_keys(knowledge_revisions.title || knowledge_revisions.body) language`, order: "item_id, knowledge_revisions.revision, language",
		columns: []column{
			{"title", "knowledge_revisions.title ->> language", plainCell},
			{"version", "knowledge_revisions.version", plainCell}, {"language", "language", choiceCell},
			{"text", "knowledge_revisions.body ->> language", plainCell}, {"safety", "is_safety", flagCell},
			{"note", "knowledge_revisions.change_note", plainCell}, {"time", "at", instantCell}, {"enteredBy", "author_id", nameCell},
			{"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "acknowledgements", table: "acknowledgements", order: "at, member_id, item_id",
		columns: []column{
			{"time", "at", instantCell}, {"person", "member_id", nameCell}, {"title", "item_id", nameCell}, {"version", "version", plainCell},
			{"enteredBy", "entered_by", nameCell},
		},
	},
	{
		titleKey: "onboarding", table: "onboarding_progress", joins: "JOIN onboarding_items ON onboarding_items.id = item_id", order: "done_at, member_id, item_id",
		columns: []column{
			{"time", "done_at", instantCell}, {"person", "member_id", nameCell}, {"title", "knowledge_item_id", nameCell},
		},
	},
	{
		titleKey: "updates", table: "updates", joins: ", jsonb_object_keys(title || body) language", order: "created_at, id, language",
		columns: []column{
			{"time", "created_at", instantCell}, {"enteredBy", "sender_id", nameCell}, {"language", "language", choiceCell},
			{"title", "title ->> language", plainCell}, {"text", "body ->> language", plainCell}, {"roles", "target_roles", choiceCell},
			{"area", "target_area_ids", nameCell}, {"withdrawn", "withdrawn_at", instantCell}, {"reason", "withdrawal_reason", plainCell},
		},
	},
	{
		titleKey: "updateReplies", table: "update_receipts", order: "created_at, update_id, member_id",
		columns: []column{
			{"title", "update_id", nameCell}, {"person", "member_id", nameCell}, {"read", "read_at", instantCell},
			{"acknowledged", "ack_at", instantCell}, {"reply", "reply", plainCell},
		},
	},
}

// settingQueries select records that are no longer current, and the lists that an admin keeps.
var settingQueries = []sheetQuery{
	{
		titleKey: "formerMembers", table: "members", condition: "NOT active", order: "display_name, id",
		columns: memberColumns,
	},
	{
		titleKey: "memberHistory", table: "member_changes", order: "id",
		columns: []column{
			{"time", "at", instantCell}, {"person", "member_id", nameCell}, {"event", "kind", choiceCell}, {"contractHours", "contract_min", hoursCell},
			{"reason", "reason", plainCell}, {"enteredBy", "actor_id", nameCell},
		},
	},
	{
		titleKey: "archivedProducts", table: "products", condition: "archived_at IS NOT NULL", order: "search_text, id",
		columns: slices.Concat(productColumns, []column{
			{"archived", "archived_at", instantCell},
		}),
	},
	{
		titleKey: "archivedLocations", table: "locations", condition: "archived_at IS NOT NULL", order: "code",
		columns: slices.Concat(locationColumns, []column{
			{"archived", "archived_at", instantCell},
		}),
	},
	{
		titleKey: "areas", table: "areas", order: "name, id",
		columns: []column{
			{"area", "name", plainCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "sites", table: "sites", order: "name, id",
		columns: []column{
			{"site", "name", plainCell}, {"area", "area_id", nameCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "crews", table: "crews", order: "name, id",
		columns: []column{
			{"crew", "name", plainCell}, {"members", "member_ids", nameCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "activityTypes", table: "activity_types", order: "id",
		columns: []column{
			{"activity", "name", translatedCell}, {"unit", "unit", translatedCell}, {"safety", "safety_item_ids", nameCell},
			{"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "growthStages", table: "growth_stages", order: "position, id",
		columns: []column{
			{"stage", "name", translatedCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "reasons", table: "batch_reasons", order: "kind DESC, position, id",
		columns: []column{
			{"type", "kind", choiceCell}, {"reason", "name", translatedCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "leaveTypes", table: "leave_types", order: "sort_order",
		columns: []column{
			{"leaveType", "name", translatedCell}, {"unpaid", "is_unpaid", flagCell}, {"archived", "archived_at", instantCell},
		},
	},
	{
		titleKey: "holidays", table: "holidays", order: "date, id",
		columns: []column{
			{"date", "date", dateCell}, {"title", "name", plainCell}, {"archived", "archived_at", instantCell},
		},
	},
}

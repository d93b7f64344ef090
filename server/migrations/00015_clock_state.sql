-- +goose Up
DROP FUNCTION lock_clock_state;

-- Locks a member and reads what a new event is judged by, in one round trip. A plain statement would read with the
-- snapshot that it took before waiting for the lock; each statement of a function takes a new one.
-- unapproved_week_start is the week of the member's latest timesheet, or NULL when that is approved.
-- +goose StatementBegin
CREATE FUNCTION lock_clock_state(locked_member_id uuid, client_id uuid,
    OUT is_duplicate boolean, OUT latest_kind text, OUT latest_at timestamptz, OUT unapproved_week_start date)
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM members WHERE id = locked_member_id FOR NO KEY UPDATE;
    is_duplicate := EXISTS (SELECT FROM clock_events WHERE id = client_id AND member_id = locked_member_id);
    SELECT kind, at INTO latest_kind, latest_at FROM clock_events
    WHERE member_id = locked_member_id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1;
    SELECT CASE WHEN status <> 'approved' THEN week_start END INTO unapproved_week_start FROM timesheets
    WHERE member_id = locked_member_id ORDER BY week_start DESC LIMIT 1;
END
$$;
-- +goose StatementEnd

-- +goose Down
DROP FUNCTION lock_clock_state;

-- +goose StatementBegin
CREATE FUNCTION lock_clock_state(locked_member_id uuid, client_id uuid, OUT is_duplicate boolean, OUT latest_kind text, OUT latest_at timestamptz)
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM members WHERE id = locked_member_id FOR NO KEY UPDATE;
    is_duplicate := EXISTS (SELECT FROM clock_events WHERE id = client_id AND member_id = locked_member_id);
    SELECT kind, at INTO latest_kind, latest_at FROM clock_events
    WHERE member_id = locked_member_id AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1;
END
$$;
-- +goose StatementEnd

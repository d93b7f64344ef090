-- Every job starts with this. pgbench uses the upper half of the members, and the HTTP clients the lower half.
\set member :members / 2 + :client_id + 1 + 8 * random(0, :members / 16 - 1)
SELECT s.account_id, s.last_used_at, m.id AS member_id, m.org_id, m.display_name, m.roles, m.area_ids, m.start_date, m.language,
    o.default_language, o.modules, o.time_zone, o.week_starts_on
FROM sessions s JOIN members m ON m.user_id = s.account_id JOIN organizations o ON o.id = m.org_id
WHERE s.id = md5('session' || :member)::uuid AND m.id = md5('member' || :member)::uuid AND m.active \gset

import sql, { empty } from 'sql-template-tag';
import { buildMatchCondition, buildSuffixQuery, resolveMatches } from '../../db/search.js';

const MAX_FILTER_OPTIONS = 100;

const ACTIVE_MEMBERS = sql`
  pool_members member
  JOIN users ON users.id = member.user_id AND users.removed_at IS NULL AND member.status = 'active'
`;

const SELECT_MEMBERS = sql`
  SELECT member.user_id AS id, member.sequence_id, users.phone, users.employee_id, member.skill_tags,
    member.referrer_user_id, member.partner_id, member.consented_at,
    (SELECT name FROM user_names WHERE user_id = member.user_id) AS name,
    (SELECT name FROM user_names WHERE user_id = member.referrer_user_id) AS referrer_name,
    (SELECT name FROM partners WHERE id = member.partner_id) AS partner_name,
    (SELECT count(*)::integer FROM gig_assignments WHERE worker_id = member.user_id AND status = 'accepted')
      AS completed_task_count
  FROM ${ACTIVE_MEMBERS}
`;

export function findMember(db, userId) {
  return db.queryRow(sql`${SELECT_MEMBERS} WHERE member.user_id = ${userId}`);
}

export function selectMemberPhones(db, userIds) {
  return db.queryRows(
    sql`SELECT users.id, users.phone FROM ${ACTIVE_MEMBERS} WHERE users.id = ANY (${userIds})`,
  );
}

async function buildSearchCondition(db, search) {
  const idQuery = sql`${buildSuffixQuery('pool_members', search)} UNION ALL ${buildSuffixQuery('users', search)}`;
  return sql`AND ${buildMatchCondition(sql`member.user_id`, await resolveMatches(db, idQuery))}`;
}

export async function selectMemberPage(db, { search, skillTag, referrerUserId, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_MEMBERS}
    WHERE true
      ${search ? await buildSearchCondition(db, search) : empty}
      ${skillTag ? sql`AND ${skillTag} = ANY (member.skill_tags)` : empty}
      ${referrerUserId ? sql`AND member.referrer_user_id = ${referrerUserId}` : empty}
      ${cursor ? sql`AND member.sequence_id < ${cursor[0]}` : empty}
    ORDER BY member.sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function selectSkillTags(db) {
  return db.queryRows(sql`
    SELECT tag, count(*)::integer AS member_count
    FROM ${ACTIVE_MEMBERS}, unnest(member.skill_tags) tag
    GROUP BY tag
    ORDER BY member_count DESC, tag
    LIMIT ${MAX_FILTER_OPTIONS}
  `);
}

export function selectReferrers(db) {
  return db.queryRows(sql`
    SELECT member.referrer_user_id AS id, count(*)::integer AS member_count,
      (SELECT name FROM user_names WHERE user_id = member.referrer_user_id) AS name
    FROM ${ACTIVE_MEMBERS}
    WHERE member.referrer_user_id IS NOT NULL
    GROUP BY member.referrer_user_id
    ORDER BY member_count DESC, member.referrer_user_id
    LIMIT ${MAX_FILTER_OPTIONS}
  `);
}

/** Returns undefined for a removed user. */
export function findMembership(db, userId) {
  return db.queryRow(sql`
    SELECT users.role, users.employee_id, member.status AS pool_status, member.skill_tags,
      (employment.status <> 'left') IS TRUE AS is_staff,
      coalesce(CASE WHEN employment.status <> 'left' THEN employees.partner_id END, member.partner_id) AS partner_id
    FROM users
    LEFT JOIN pool_members member ON member.user_id = users.id
    LEFT JOIN employees ON employees.id = users.employee_id
    LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
    WHERE users.id = ${userId} AND users.removed_at IS NULL
  `);
}

export function upsertActiveMember(db, { userId, searchKeys, skillTags, referrerUserId }) {
  return db.executeStatement(sql`
    INSERT INTO pool_members (user_id, search_keys, skill_tags, referrer_user_id)
    VALUES (${userId}, ${searchKeys}, ${skillTags}, ${referrerUserId})
    ON CONFLICT (company_id, user_id) DO UPDATE
    SET status = 'active', search_keys = excluded.search_keys, skill_tags = excluded.skill_tags,
      consented_at = excluded.consented_at
  `);
}

export function updateMemberRow(db, userId, { searchKeys, skillTags, partnerId }) {
  return db.executeStatement(sql`
    UPDATE pool_members
    SET search_keys = ${searchKeys}, skill_tags = ${skillTags}, partner_id = ${partnerId}
    WHERE user_id = ${userId}
  `);
}

export function deactivateMember(db, userId, status) {
  return db.executeStatement(sql`
    UPDATE pool_members
    SET status = ${status}, search_keys = '', skill_tags = '{}', partner_id = NULL
    WHERE user_id = ${userId}
  `);
}

export function clearRemoval(db, phone) {
  return db.executeStatement(sql`
    UPDATE pool_members SET status = 'left'
    WHERE status = 'removed' AND user_id IN (SELECT id FROM users WHERE phone = ${phone} AND removed_at IS NULL)
  `);
}

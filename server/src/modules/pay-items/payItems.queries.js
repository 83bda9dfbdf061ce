import sql, { empty } from 'sql-template-tag';
import { buildAnyMatchCondition, searchEmployees, searchTable } from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

const SELECT_PAY_ITEMS = sql`
  SELECT item.id, item.sequence_number, item.employee_id, employees.name AS employee_name, item.kind, item.name,
    item.amount, item.month, item.is_recurring, item.to_month, item.tax_exempt_amount, item.source_reference,
    item_status.status
  FROM pay_items item
  JOIN employees ON employees.id = item.employee_id
  JOIN pay_item_statuses item_status ON item_status.pay_item_id = item.id
`;

export function findPayItem(db, payItemId) {
  return db.queryRow(sql`${SELECT_PAY_ITEMS} WHERE item.id = ${payItemId}`);
}

export function selectPayItemsBySource(db, sourceReferences) {
  return db.queryRows(sql`${SELECT_PAY_ITEMS} WHERE item.source_reference = ANY (${sourceReferences})`);
}

function buildMonthCondition(month) {
  return sql`AND (
    item.month = ${month} OR (item.is_recurring AND ${month} BETWEEN item.month AND coalesce(item.to_month, ${month}))
  )`;
}

async function buildSearchCondition(db, search) {
  const [employeeIds, itemIds] = await waitForAll([
    searchEmployees(db, search),
    searchTable(db, 'pay_items', search),
  ]);
  return buildAnyMatchCondition({ 'item.id': itemIds, 'item.employee_id': employeeIds });
}

export async function selectPayItemPage(db, { employeeId, month, status, search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_PAY_ITEMS}
    WHERE true
      ${employeeId ? sql`AND item.employee_id = ${employeeId}` : empty}
      ${month ? buildMonthCondition(month) : empty}
      ${status ? sql`AND item_status.status = ${status}` : empty}
      ${search ? sql`AND ${await buildSearchCondition(db, search)}` : empty}
      ${cursor ? sql`AND item.sequence_number < ${cursor[0]}` : empty}
    ORDER BY item.sequence_number DESC
    LIMIT ${limit + 1}
  `);
}

export function selectPayItemsInMonths(db, { employeeIds, fromMonth, toMonth }) {
  return db.queryRows(sql`
    SELECT id, employee_id, kind, name, amount, month, is_recurring, to_month, tax_exempt_amount
    FROM pay_items
    WHERE employee_id = ANY (${employeeIds}) AND month <= ${toMonth} AND (month >= ${fromMonth} OR is_recurring)
    ORDER BY sequence_number
  `);
}

export function insertPayItems(db, payItems) {
  return db.queryRows(sql`
    INSERT INTO pay_items (
      employee_id, kind, name, amount, month, is_recurring, to_month, tax_exempt_amount, source_reference
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(payItems)}) AS input (
      "employeeId" uuid, kind text, name text, amount numeric, month text, "isRecurring" boolean, "toMonth" text,
      "taxExemptAmount" numeric, "sourceReference" text
    )
    ON CONFLICT (company_id, source_reference) DO NOTHING
    RETURNING id, employee_id, name, amount, month, is_recurring, to_month
  `);
}

export function updatePayItemRow(db, payItemId, payItem) {
  return db.executeStatement(sql`
    UPDATE pay_items
    SET employee_id = ${payItem.employeeId}, kind = ${payItem.kind}, name = ${payItem.name},
      amount = ${payItem.amount}, month = ${payItem.month}, is_recurring = ${payItem.isRecurring},
      to_month = ${payItem.toMonth}, tax_exempt_amount = ${payItem.taxExemptAmount}
    WHERE id = ${payItemId}
  `);
}

export function deletePayItemRows(db, payItemIds) {
  return db.executeStatement(sql`DELETE FROM pay_items WHERE id = ANY (${payItemIds})`);
}

export function selectEmploymentTerms(db, employeeIds) {
  return db.queryRows(sql`
    SELECT terms.employee_id, employees.name, terms.from_month, terms.payroll_treatment, terms.tax_city
    FROM employment_terms terms
    JOIN employees ON employees.id = terms.employee_id
    WHERE terms.employee_id = ANY (${employeeIds})
    ORDER BY terms.from_month
  `);
}

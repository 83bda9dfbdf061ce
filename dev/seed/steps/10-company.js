import { USER_ROLES } from '@lingban/domain/accounts/roles';
import { addMonthsToDate, toInstant } from '@lingban/domain/dates';
import { buildResidentId } from '../../testing/fictionalData.js';
import { DEMO_COMPANY_NAMES, DEMO_DEPARTMENTS, getDemoLeader, listDemoEmployees } from '../demoPeople.js';

async function createDepartments({ admin, selectText }) {
  const departments = {};
  for (const [key, parentKey, zhName, enName] of DEMO_DEPARTMENTS) {
    departments[key] = await admin.post('/departments', {
      name: selectText(zhName, enName),
      parentId: departments[parentKey]?.id,
    });
  }
  return departments;
}

async function createEmployees({ admin, departments, language, selectText, today }) {
  const employees = {};
  for (const [index, { key, departmentKey, serviceMonthCount, ...fields }] of listDemoEmployees(
    language,
  ).entries()) {
    const hireDate = addMonthsToDate(today, -serviceMonthCount);
    employees[key] = await admin.post('/employees', {
      ...fields,
      departmentId: departments[departmentKey].id,
      hireDate,
      careerStartDate: addMonthsToDate(hireDate, -36),
      taxCity: selectText('上海', 'Shanghai'),
      idNumber: buildResidentId(index),
      bankAccount: `62170012${fields.phone}`,
      bankName: selectText('中国建设银行', 'China Construction Bank'),
      alipayAccount: fields.phone,
    });
  }
  return employees;
}

async function inviteUsers({ admin, backend, employees, language }) {
  const clients = {};
  for (const [key, { id, phone }] of Object.entries(employees)) {
    const role = USER_ROLES.includes(key) ? key : 'employee';
    clients[key] = await backend.inviteUser(admin, { phone, role, employeeId: id });
  }
  const { name, phone } = getDemoLeader(language);
  clients.leader = await backend.inviteUser(admin, { name, phone, role: 'leader' });
  return clients;
}

/** Adds `admin`, and `departments`, `employees` and `clients` by key, to `demo`. */
export async function seedStep(demo) {
  const { backend, language, selectText, startDate } = demo;
  const [owner] = listDemoEmployees(language);
  await backend.setTime(toInstant(startDate, '00:05'));
  demo.admin = await backend.createCompany({
    phone: owner.phone,
    name: DEMO_COMPANY_NAMES[language],
    address: selectText('上海市静安区青禾路 18 号', "18 Qinghe Road, Jing'an, Shanghai"),
    legalRepresentative: owner.name,
  });
  demo.departments = await createDepartments(demo);
  demo.employees = await createEmployees(demo);
  demo.clients = await inviteUsers(demo);
}

import { addDays, addMonthsToDate, getMonth, getMonthStart, toInstant } from '@lingban/domain/dates';
import { buildResidentId } from '../../testing/fictionalData.js';
import { buildDemoPhone } from '../demoPeople.js';

async function createPartners({ admin, employees, language, selectText }) {
  const bankName = selectText('招商银行', 'China Merchants Bank');
  const agency = await admin.post('/partners', {
    name: selectText('上海远帆人力资源有限公司', 'Yuanfan Staffing Co., Ltd.'),
    kind: 'agency',
    contactName: selectText('钱晓东', 'Don Qian'),
    contactPhone: buildDemoPhone(language, 30),
    bankAccount: `1219${buildDemoPhone(language, 30)}`,
    bankName,
  });
  const vendor = await admin.post('/partners', {
    name: selectText('上海净安物业服务有限公司', 'Jingan Facility Services Co., Ltd.'),
    kind: 'vendor',
    contactName: selectText('方敏', 'Mia Fang'),
    contactPhone: buildDemoPhone(language, 31),
    bankAccount: `1219${buildDemoPhone(language, 31)}`,
    bankName,
    alipayAccount: buildDemoPhone(language, 31),
  });
  employees.picker = await admin.patch(`/employees/${employees.picker.id}`, { partnerId: agency.id });
  employees.cleaner = await admin.patch(`/employees/${employees.cleaner.id}`, { partnerId: vendor.id });
  return { agency, vendor };
}

async function addContactDetails({ admin, employees, language, selectText }) {
  employees.employee = await admin.patch(`/employees/${employees.employee.id}`, {
    address: selectText('上海市普陀区梧桐路 86 弄 3 号', '3, Lane 86, Wutong Road, Putuo, Shanghai'),
    emergencyContactName: selectText('王建华', 'Jane Wang'),
    emergencyContactPhone: buildDemoPhone(language, 32),
  });
}

function createExtraEmployee({ admin, language, selectText }, index, fields) {
  const phone = buildDemoPhone(language, index);
  return admin.post('/employees', {
    workerType: 'fulltime',
    taxCity: '上海',
    phone,
    idNumber: buildResidentId(index),
    bankAccount: `62170012${phone}`,
    bankName: selectText('中国建设银行', 'China Construction Bank'),
    alipayAccount: phone,
    ...fields,
  });
}

async function createLeaver(demo) {
  const { admin, departments, selectText, startDate } = demo;
  const { id } = await createExtraEmployee(demo, 14, {
    name: selectText('许志明', 'Jim Xu'),
    jobTitle: selectText('出纳', 'Cashier'),
    departmentId: departments.finance.id,
    hireDate: addMonthsToDate(startDate, -16),
    baseSalary: '7000',
  });
  return admin.post(`/employees/${id}/exit`, { exitDate: addDays(startDate, -1), exitReason: 'resignation' });
}

async function createJoiner(demo) {
  const { backend, departments, selectText, today } = demo;
  const hireDate = getMonthStart(getMonth(today));
  await backend.setTime(toInstant(hireDate));
  return createExtraEmployee(demo, 15, {
    name: selectText('沈一诺', 'Nora Shen'),
    jobTitle: selectText('出纳', 'Cashier'),
    departmentId: departments.finance.id,
    hireDate,
    baseSalary: '7200',
  });
}

/** Adds `partners` (agency, vendor) and `extraEmployees` (joiner, leaver; neither has a user) to `demo`. */
export async function seedStep(demo) {
  const { admin, backend, employees, startDate } = demo;
  await backend.setTime(toInstant(startDate, '00:10'));
  demo.partners = await createPartners(demo);
  await addContactDetails(demo);
  const leaver = await createLeaver(demo);

  const raiseDate = addMonthsToDate(startDate, 2);
  await backend.setTime(toInstant(raiseDate, '10:00'));
  await admin.post(`/employees/${employees.cook.id}/pay-rates`, {
    effectiveFrom: raiseDate,
    baseSalary: '8800',
  });

  demo.extraEmployees = { leaver, joiner: await createJoiner(demo) };
}

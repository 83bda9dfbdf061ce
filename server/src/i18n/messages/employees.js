import { formatDate } from '@lingban/domain/formatting';

export const messages = {
  department_name_taken: {
    zh: ({ name }) => `同级已有名为“${name}”的部门`,
    en: ({ name }) => `There is already a department named "${name}" at this level.`,
  },
  department_too_deep: {
    zh: ({ maxDepth }) => `部门最多 ${maxDepth} 级`,
    en: ({ maxDepth }) => `Departments can be at most ${maxDepth} levels deep.`,
  },
  employee_has_pay: {
    zh: ({ name }) => `${name}已有工资或报酬记录，档案需要保留。不再任职请办理离职`,
    en: ({ name }) =>
      `${name} has pay records, so the profile is kept. If they no longer work here, start an exit.`,
  },
  employee_has_attendance: {
    zh: ({ name }) => `${name}已有打卡或考勤申请，档案需要保留。不再任职请办理离职`,
    en: ({ name }) =>
      `${name} has clock-ins or attendance requests, so the profile is kept. If they no longer work here, start an exit.`,
  },
  employee_has_documents: {
    zh: ({ name }) => `${name}有已发出或已签署的文件，档案需要保留。未签署的文件可以先撤回`,
    en: ({ name }) =>
      `${name} has sent or signed documents, so the profile is kept. A document that is not signed yet can be withdrawn first.`,
  },
  employee_has_application: {
    zh: ({ name }) => `${name}是通过招聘录用的。如果没有到岗，请在入职清单中撤销录用`,
    en: ({ name }) =>
      `${name} was hired through recruiting. If they never started, withdraw the hire from the onboarding checklist.`,
  },
  employee_has_pay_items: {
    zh: ({ name }) => `${name}还有奖金、补贴或扣款记录，请先删除这些记录`,
    en: ({ name }) => `${name} has bonuses, allowances or deductions. Delete those pay items first.`,
  },
  employee_has_user: {
    zh: ({ name }) => `${name}的档案关联了登录账号，请先在“成员与权限”中解除关联或移除该成员`,
    en: ({ name }) => `${name} is linked to a member who can sign in. Unlink or remove that member first.`,
  },
  employee_id_number_taken: {
    zh: ({ name }) => `该证件号码已属于${name}。如果是再次入职，请在其档案中办理`,
    en: ({ name }) => `This ID number already belongs to ${name}. To hire them again, open their profile.`,
  },
  employee_phone_taken: {
    zh: ({ name }) => `该手机号已属于${name}`,
    en: ({ name }) => `This phone number already belongs to ${name}.`,
  },
  department_cycle: {
    zh: '不能把部门移到它自己或它的下级部门里',
    en: 'A department cannot be moved into itself or one of its sub-departments.',
  },
  department_has_employees: {
    zh: ({ name, employeeCount }) => `“${name}”还有 ${employeeCount} 名员工，请先把他们调到其他部门`,
    en: ({ name, employeeCount }) =>
      `"${name}" still has ${employeeCount} ${employeeCount === 1 ? 'employee' : 'employees'}. Move them to another department first.`,
  },
  department_has_children: {
    zh: ({ name }) => `“${name}”还有下级部门，请先移走或删除`,
    en: ({ name }) => `"${name}" still has sub-departments. Move or delete them first.`,
  },
  employee_already_arrived: {
    zh: ({ name }) => `${name}已确认到岗`,
    en: ({ name }) => `The arrival of ${name} is already confirmed.`,
  },
  employee_department_required: {
    zh: ({ name }) => `${name}原来的部门已删除，请先选择部门`,
    en: ({ name }) => `The department of ${name} was deleted. Choose a department first.`,
  },
  employee_has_not_left: {
    zh: ({ name }) => `${name}尚未离职，不能办理再次入职`,
    en: ({ name }) => `${name} has not left, so cannot be rehired.`,
  },
  hire_date_after_exit: {
    zh: ({ name, exitDate }) =>
      `${name}的最后工作日是 ${formatDate(exitDate, 'zh')}。再次入职请在其档案中办理`,
    en: ({ name, exitDate }) =>
      `The last day of ${name} is ${formatDate(exitDate, 'en')}. To hire them again, use Rehire in their profile.`,
  },
  hire_date_overlaps_period: {
    zh: ({ exitDate }) => `入职日期应晚于上次的最后工作日（${formatDate(exitDate, 'zh')}）`,
    en: ({ exitDate }) => `The hire date must be after the previous last day, ${formatDate(exitDate, 'en')}.`,
  },
  exit_before_hire_date: {
    zh: ({ hireDate }) => `最后工作日不能早于入职日期（${formatDate(hireDate, 'zh')}）`,
    en: ({ hireDate }) => `The last day cannot be before the hire date, ${formatDate(hireDate, 'en')}.`,
  },
  exit_not_recorded: {
    zh: ({ name }) => `${name}没有待办的离职`,
    en: ({ name }) => `${name} has no exit to cancel.`,
  },
  exit_already_effective: {
    zh: ({ name }) => `${name}已经离职，不能撤销。可以更正最后工作日，或办理再次入职`,
    en: ({ name }) => `${name} has already left. Correct the last day, or rehire them.`,
  },
  manager_employment_requires_admin: {
    zh: ({ name }) => `${name}是管理员或人事，其离职和再次入职只能由管理员办理`,
    en: ({ name }) => `${name} has Admin or HR access, so only an Admin can handle their exit or rehire.`,
  },
  pay_rate_outside_employment: {
    zh: '生效日期应在该员工的在职期间内',
    en: 'The date must be within a period of employment.',
  },
  starting_pay_rate_required: {
    zh: '入职时的工资不能删除，可以修改金额',
    en: 'The starting pay cannot be deleted. Change its amount instead.',
  },
  rule_assignment_too_early: {
    zh: ({ dayCount }) => `生效日期最多往前 ${dayCount} 天`,
    en: ({ dayCount }) => `The start date can be at most ${dayCount} days ago.`,
  },
  partner_name_taken: {
    zh: ({ name }) => `已有名为“${name}”的合作方`,
    en: ({ name }) => `There is already a partner named "${name}".`,
  },
  sms_employee_payout_account_changed: {
    zh: ({ name, bankAccount, alipayAccount }) =>
      `【灵班】${name}，你的工资收款账户已变更。银行卡：${bankAccount ?? '无'}，支付宝：${alipayAccount ?? '无'}。如非本人意愿，请立即联系公司。`,
    en: ({ name, bankAccount, alipayAccount }) =>
      `[Lingban] ${name}, your payout accounts were changed. Bank: ${bankAccount ?? 'none'}. Alipay: ${alipayAccount ?? 'none'}. If you did not ask for this, contact your company now.`,
  },
};

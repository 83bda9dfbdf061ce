export const messages = {
  roster_value_required: { zh: '新员工必须填写此项', en: 'This is required for a new employee.' },
  roster_value_duplicate: {
    zh: ({ rowNumber }) => `与第 ${rowNumber} 行重复`,
    en: ({ rowNumber }) => `This is the same as in row ${rowNumber}.`,
  },
  roster_person_duplicate: {
    zh: ({ rowNumber }) => `与第 ${rowNumber} 行是同一个人。如果只是同名，请填写各自的手机号或身份证号`,
    en: ({ rowNumber }) =>
      `This is the same person as in row ${rowNumber}. If they only share a name, give each a phone or ID number.`,
  },
  roster_name_ambiguous: {
    zh: '该部门有多名同名员工。请先在档案中补上手机号或身份证号，并填入此行',
    en: 'Several people in this department have this name. Add a phone or ID number to their profile and to this row.',
  },
  roster_department_invalid: {
    zh: '每级部门名称应为 1 至 50 个字，用“/”分隔',
    en: 'Each level of a department has 1 to 50 characters, separated by "/".',
  },
  roster_department_ambiguous: {
    zh: '有多个同名部门，请填写完整路径，如“门店/前厅”',
    en: 'Several departments have this name. Write the full path, such as "Store/Kitchen".',
  },
  roster_partner_unknown: {
    zh: '没有这个合作方，请先在“合作方”中添加',
    en: 'There is no partner with this name. Add it under Partners first.',
  },
  roster_exit_changed: {
    zh: '与档案不一致。离职请在员工档案中办理',
    en: "This differs from the record. Start or change an exit in the employee's profile.",
  },
  roster_exit_date_required: {
    zh: '已离职的员工需要填写离职日期，也可以选择跳过已离职人员',
    en: 'Someone who has left needs a Last day. Add it, or skip the people who have left.',
  },
  roster_exit_contradicts_status: {
    zh: '状态是在职，但离职日期已过。请清空离职日期或修改状态',
    en: 'The status is Active, but this day has passed. Clear it, or change the status.',
  },
  roster_pay_basis_unclear: {
    zh: ({ amount }) =>
      `无法确定 ${amount} 元是月薪、日薪还是时薪。请写作“${amount}/月”“${amount}/天”或“${amount}/小时”，或加一列“计薪方式”`,
    en: ({ amount }) =>
      `Is ${amount} for a month, a day or an hour? Write ${amount}/month, ${amount}/day or ${amount}/hour, or add a Pay basis column.`,
  },
  roster_sheet: { zh: '花名册', en: 'Roster' },
  roster_template: { zh: '花名册模板', en: 'Roster template' },
  roster_header_column: { zh: '列名', en: 'Column' },
  roster_header_guide: { zh: '填写说明', en: 'How to fill it in' },
  roster_header_choices: { zh: '可填内容', en: 'Choices' },
  roster_guide_name: { zh: '必填', en: 'Required.' },
  roster_guide_phone: {
    zh: '用于邀请员工登录；没有身份证号时用它识别已有员工',
    en: 'Used for invitations, and to match a person who has no ID number.',
  },
  roster_guide_idNumber: {
    zh: '用于识别已有员工。请保持“文本”格式，否则 Excel 会改掉末几位',
    en: 'Matches an existing employee. Keep the Text format, or Excel changes the last digits.',
  },
  roster_guide_department: {
    zh: '新员工必填。多级部门写作“门店/静安店/前厅”，不存在的会自动创建',
    en: 'Required for new people. Write levels as Store/Kitchen; missing ones are created.',
  },
  roster_guide_workerType: { zh: '新员工必填', en: 'Required for new people.' },
  roster_guide_hireDate: {
    zh: '新员工必填，如 2026-03-02',
    en: 'Required for new people, such as 2026-03-02.',
  },
  roster_guide_payBasis: { zh: '不填按月薪', en: 'Monthly if blank.' },
  roster_guide_baseSalary: {
    zh: '新员工必填，按计薪方式填每月、每天或每小时的金额',
    en: 'Required for new people: the amount per month, day or hour.',
  },
  roster_guide_taxCity: {
    zh: '新员工必填，决定社保和公积金标准',
    en: 'Required for new people. It sets the contribution rates.',
  },
  roster_guide_idType: { zh: '不填按居民身份证', en: 'Resident ID if blank.' },
  roster_guide_partnerName: {
    zh: '派遣或外包员工所属的合作方，需先在灵班中添加',
    en: 'The agency or vendor of dispatched or outsourced staff. Add it in Lingban first.',
  },
  roster_guide_payrollTreatment: {
    zh: '通常不填，由用工类型决定',
    en: 'Usually blank: it follows the worker type.',
  },
  roster_guide_exitDate: {
    zh: '只在补录已离职人员时填写',
    en: 'Only for adding someone who has already left.',
  },
  audit_roster_imported: { zh: '导入花名册', en: 'Imported a roster' },
  audit_roster_exported: {
    zh: '导出花名册（含完整证件号和账号）',
    en: 'Exported the roster with full ID and account numbers',
  },
  audit_field_roster_createdCount: { zh: '新增人数', en: 'People added' },
  audit_field_roster_updatedCount: { zh: '更新人数', en: 'People updated' },
  audit_field_roster_employeeCount: { zh: '人数', en: 'People' },
};

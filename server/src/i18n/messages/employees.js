export const messages = {
  department_name_taken: {
    zh: ({ name }) => `同级已有名为“${name}”的部门`,
    en: ({ name }) => `There is already a department named "${name}" at this level.`,
  },
  department_too_deep: {
    zh: ({ maxDepth }) => `部门最多 ${maxDepth} 级`,
    en: ({ maxDepth }) => `Departments can be at most ${maxDepth} levels deep.`,
  },
  employee_id_number_taken: {
    zh: ({ name }) => `该证件号码已属于${name}`,
    en: ({ name }) => `This ID number already belongs to ${name}.`,
  },
  employee_phone_taken: {
    zh: ({ name }) => `该手机号已属于${name}`,
    en: ({ name }) => `This phone number already belongs to ${name}.`,
  },
  audit_department_created: { zh: '新建部门', en: 'Added a department' },
  audit_employee_created: { zh: '添加员工', en: 'Added an employee' },
};

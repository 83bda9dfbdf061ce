const SCHEME_NAMES = {
  pension: { zh: '养老保险', en: 'Pension' },
  medical: { zh: '医疗保险', en: 'Medical insurance' },
  unemployment: { zh: '失业保险', en: 'Unemployment insurance' },
  injury: { zh: '工伤保险', en: 'Injury insurance' },
  maternity: { zh: '生育保险', en: 'Maternity insurance' },
  social_insurance: { zh: '社会保险', en: 'Social insurance' },
  housing_fund: { zh: '住房公积金', en: 'Housing fund' },
};

export const messages = {
  ...Object.fromEntries(
    Object.entries(SCHEME_NAMES).flatMap(([scheme, texts]) => [
      [`contribution_scheme_${scheme}`, texts],
      [`audit_field_contribution_rates_${scheme}`, texts],
    ]),
  ),

  pay_item_employee_excluded: {
    zh: ({ name }) => `${name}的工资由合作方发放，不在本公司的工资表中`,
    en: ({ name }) => `${name} is paid by a partner and is not on this company's payroll.`,
  },
  pay_item_approved: {
    zh: '该项目已随工资表审批，不能修改或删除。每月重复的项目可以设置结束月份，其他差额请另加一项',
    en: 'This item is in an approved run. You can end a recurring item, or add another item for the difference.',
  },
  pay_item_has_source: {
    zh: '该项目来自零工任务、推荐奖励或离职结算，这里只能修改发放月份',
    en: 'This item comes from a gig, a referral or an exit, so only its month can be changed here.',
  },
  severance_exemption_unknown: {
    zh: '请填写免税额度：当地上年职工年平均工资的 3 倍',
    en: 'Enter the tax-free limit: 3 times the local average annual wage.',
  },
  tax_deduction_overlaps: {
    zh: '这些月份已有同一项扣除，请先修改或结束原有的扣除',
    en: 'This deduction is already claimed for these months. Change or end that one first.',
  },
  opening_balance_file_name: { zh: '期初数据', en: 'Opening balances' },
  opening_balance_employee_unknown: {
    zh: ({ name }) => `找不到姓名和证件号码都与“${name}”相符的员工`,
    en: ({ name }) => `No employee matches "${name}". Check the name and the ID number.`,
  },
  opening_balance_name_ambiguous: {
    zh: ({ name }) => `有多名员工叫“${name}”，请填写证件号码加以区分`,
    en: ({ name }) => `Several employees are named "${name}". Add the ID number.`,
  },
  opening_balance_employee_repeated: {
    zh: ({ name }) => `“${name}”在文件中出现了多次`,
    en: ({ name }) => `"${name}" appears more than once in the file.`,
  },

  audit_contribution_rates_saved: { zh: '设置社保公积金比例', en: 'Set contribution rates' },
  audit_contribution_rates_deleted: { zh: '删除社保公积金比例', en: 'Deleted contribution rates' },
  audit_contribution_base_saved: { zh: '设置缴费基数', en: 'Declared a contribution base' },
  audit_contribution_base_deleted: { zh: '删除缴费基数', en: 'Deleted a contribution base' },
  audit_tax_deduction_saved: { zh: '设置专项附加扣除', en: 'Set a special tax deduction' },
  audit_tax_deduction_deleted: { zh: '删除专项附加扣除', en: 'Deleted a special tax deduction' },
  audit_basic_deduction_saved: { zh: '设置减除费用方式', en: 'Set the basic deduction method' },
  audit_opening_balance_saved: { zh: '填写期初数据', en: 'Set an opening balance' },
  audit_pay_item_created: { zh: '添加薪资项目', en: 'Added a pay item' },
  audit_pay_item_updated: { zh: '修改薪资项目', en: 'Changed a pay item' },
  audit_pay_item_deleted: { zh: '删除薪资项目', en: 'Deleted a pay item' },

  audit_field_contribution_rates_effectiveFrom: { zh: '生效日期', en: 'Effective from' },
  audit_field_contribution_rates_monthlyMinimumWage: { zh: '月最低工资', en: 'Monthly minimum wage' },
  audit_field_contribution_rates_hourlyMinimumWage: { zh: '小时最低工资', en: 'Hourly minimum wage' },
  audit_field_pay_item_amount: { zh: '金额', en: 'Amount' },
  audit_field_pay_item_month: { zh: '月份', en: 'Month' },
  audit_field_pay_item_toMonth: { zh: '结束月份', en: 'Final month' },
  audit_field_pay_setting_fromMonth: { zh: '开始月份', en: 'First month' },
  audit_field_pay_setting_toMonth: { zh: '结束月份', en: 'Final month' },
  audit_field_pay_setting_siBase: { zh: '社保基数', en: 'Social insurance base' },
  audit_field_pay_setting_hfBase: { zh: '公积金基数', en: 'Housing fund base' },
  audit_field_pay_setting_category: { zh: '扣除项目', en: 'Deduction' },
  audit_field_pay_setting_monthlyAmount: { zh: '每月金额', en: 'Monthly amount' },
  audit_field_pay_setting_taxYear: { zh: '纳税年度', en: 'Tax year' },
  audit_field_pay_setting_method: { zh: '减除方式', en: 'Method' },
  audit_field_pay_setting_monthCount: { zh: '已发月数', en: 'Months paid' },
  audit_field_pay_setting_gross: { zh: '累计收入', en: 'Income' },
  audit_field_pay_setting_contributions: { zh: '累计社保公积金', en: 'Contributions' },
  audit_field_pay_setting_specialDeductions: { zh: '累计专项附加扣除', en: 'Special deductions' },
  audit_field_pay_setting_tax: { zh: '累计已缴个税', en: 'Tax withheld' },
  audit_field_pay_setting_owedFromMonth: { zh: '补发起始月份', en: 'Pay owed from' },
  audit_value_category_child_education: { zh: '子女教育', en: "Child's education" },
  audit_value_category_continuing_education: { zh: '继续教育', en: 'Continuing education' },
  audit_value_category_home_loan_interest: { zh: '住房贷款利息', en: 'Home loan interest' },
  audit_value_category_rent: { zh: '住房租金', en: 'Rent' },
  audit_value_category_elder_care: { zh: '赡养老人', en: 'Elder care' },
  audit_value_category_child_under_3: { zh: '3 岁以下婴幼儿照护', en: 'Child under 3' },
  audit_value_method_monthly: { zh: '按发薪月数累计', en: 'Per month paid' },
  audit_value_method_first_job: { zh: '本年首次就业', en: 'First job of the year' },
  audit_value_method_upfront: { zh: '年初一次扣除 6 万元', en: '¥60,000 up front' },
};

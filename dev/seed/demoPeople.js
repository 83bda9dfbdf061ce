// Every name and number here is fictional.
export const DEMO_LANGUAGES = ['zh', 'en'];

export const DEMO_COMPANY_NAMES = { zh: '上海青禾餐饮有限公司', en: 'Green Field Dining Co., Ltd.' };

// [key, parent key, Chinese name, English name]
export const DEMO_DEPARTMENTS = [
  ['office', null, '总部', 'Head Office'],
  ['people', 'office', '人事部', 'People'],
  ['finance', 'office', '财务部', 'Finance'],
  ['store', null, '静安店', "Jing'an Restaurant"],
  ['service', 'store', '前厅', 'Front of House'],
  ['kitchen', 'store', '后厨', 'Kitchen'],
  ['warehouse', null, '仓储部', 'Warehouse'],
];

// [key, Chinese name, English name, department key, Chinese job title, English job title,
//  worker type, pay basis, base salary, months of service]
const EMPLOYEE_ROWS = [
  [
    'admin',
    '陈思远',
    'Simon Chen',
    'office',
    '总经理',
    'General Manager',
    'fulltime',
    'monthly',
    '28000',
    60,
  ],
  ['hr', '林雨桐', 'Tina Lin', 'people', '人事经理', 'HR Manager', 'fulltime', 'monthly', '14000', 38],
  [
    'interviewer',
    '周建国',
    'James Zhou',
    'store',
    '店长',
    'Restaurant Manager',
    'fulltime',
    'monthly',
    '13000',
    45,
  ],
  ['employee', '王喆', 'Jack Wang', 'finance', '会计', 'Accountant', 'fulltime', 'monthly', '10000', 20],
  ['buyer', '单文静', 'Wendy Shan', 'office', '驻外采购', 'Regional Buyer', 'posted', 'monthly', '11000', 27],
  ['chef', '欧阳晓峰', 'Owen Young', 'kitchen', '厨师长', 'Head Chef', 'fulltime', 'monthly', '12500', 52],
  ['cook', '赵磊', 'Leo Zhao', 'kitchen', '厨师', 'Cook', 'fulltime', 'monthly', '8200', 14],
  ['kitchenHand', '孙桂芳', 'Grace Sun', 'kitchen', '帮厨', 'Kitchen Assistant', 'temp', 'daily', '230', 6],
  ['headWaiter', '李娜', 'Nina Li', 'service', '领班', 'Head Waiter', 'fulltime', 'monthly', '7500', 31],
  ['waiter', '吴昊', 'Howard Wu', 'service', '服务员', 'Waiter', 'fulltime', 'monthly', '6200', 9],
  [
    'partTimer',
    '曾子墨',
    'Zoe Zeng',
    'service',
    '兼职服务员',
    'Part-time Waiter',
    'parttime',
    'hourly',
    '28',
    5,
  ],
  [
    'storekeeper',
    '郑海涛',
    'Henry Zheng',
    'warehouse',
    '仓管员',
    'Storekeeper',
    'fulltime',
    'monthly',
    '7800',
    24,
  ],
  [
    'picker',
    '阿依古丽·买买提',
    'Aygul Mamat',
    'warehouse',
    '分拣员',
    'Picker',
    'dispatched',
    'monthly',
    '6000',
    8,
  ],
  ['cleaner', '何秀英', 'Helen He', 'store', '保洁员', 'Cleaner', 'outsourced', 'monthly', '4800', 11],
];

export function buildDemoPhone(language, index) {
  return `1380000${DEMO_LANGUAGES.indexOf(language) + 1}${String(index + 1).padStart(3, '0')}`;
}

export function listDemoEmployees(language) {
  return EMPLOYEE_ROWS.map((row, index) => {
    const [
      key,
      zhName,
      enName,
      departmentKey,
      zhTitle,
      enTitle,
      workerType,
      payBasis,
      baseSalary,
      serviceMonthCount,
    ] = row;
    return {
      key,
      name: language === 'zh' ? zhName : enName,
      jobTitle: language === 'zh' ? zhTitle : enTitle,
      phone: buildDemoPhone(language, index),
      departmentKey,
      workerType,
      payBasis,
      baseSalary,
      serviceMonthCount,
    };
  });
}

/** The group leader is a user without an employee record. */
export function getDemoLeader(language) {
  return {
    key: 'leader',
    name: language === 'zh' ? '马国强' : 'Mark Ma',
    phone: buildDemoPhone(language, 49),
  };
}

// [key, Chinese name, English name, Chinese skills, English skills]
const POOL_MEMBER_ROWS = [
  ['poolMember', '刘洋', 'Leon Liu', '传菜，搬运', 'Serving, Loading'],
  ['server', '张敏', 'Mina Zhang', '传菜，收银', 'Serving, Cashier'],
  ['loader', '高大勇', 'David Gao', '搬运，叉车', 'Loading, Forklift'],
  ['dishwasher', '黄丽娟', 'Lily Huang', '洗碗，保洁', 'Dishwashing, Cleaning'],
];

export function listDemoPoolMembers(language) {
  return POOL_MEMBER_ROWS.map(([key, zhName, enName, zhSkills, enSkills], index) => ({
    key,
    name: language === 'zh' ? zhName : enName,
    skillTags: language === 'zh' ? zhSkills : enSkills,
    phone: buildDemoPhone(language, 300 + index),
  }));
}

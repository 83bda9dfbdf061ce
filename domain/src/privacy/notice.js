import {
  CONTACT_RETENTION_DAYS,
  EXPORT_RETENTION_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  REJECTED_CANDIDATE_RETENTION_DAYS,
  RETENTION_YEARS,
  UNATTACHED_UPLOAD_RETENTION_DAYS,
} from './retention.js';

/** Also the notice's version: the app asks for agreement again when it changes. */
export const PRIVACY_NOTICE_DATE = '2027-01-07';

const CHINESE_NOTICE = {
  title: '隐私政策',
  dateLabel: '更新日期：',
  introduction:
    '灵班是企业用来招聘、考勤和发薪的工具。你任职、接单或应聘的公司决定如何使用你的个人信息，并对此负责。灵班没有广告，不做行为追踪，也不出售个人信息。',
  sections: [
    {
      title: '收集哪些信息，用来做什么',
      paragraphs: [
        '账号：手机号和姓名，用于登录，以及发送验证码和排班、面试、签署等短信。网络地址用于限制异常请求，签署文件时会记入签署记录。',
        '用工：岗位、住址、紧急联系人、合同和手写签名、排班、打卡、请假和加班申请，用于订立和履行合同。',
        '薪酬：工资、社保公积金、专项附加扣除、个税和付款记录，用于算薪、付款和报税。',
        '应聘：姓名、手机号、简历、面试记录和入职资料，用于这家公司的招聘和入职。',
        '零工和推荐：接单记录、完工照片和推荐关系，用于验收和结算。',
      ],
    },
    {
      title: '需要你单独同意的敏感信息',
      paragraphs: [
        '精确位置：只在打卡或巡检页面打开时读取，用于核对你是否在工作地点，不会在后台读取。管理员或人事设置工作地点时，点“使用我的当前位置”会读取一次。',
        '证件号码：用于合同、社保和个税申报，加密保存。',
        '收款账户：银行卡、支付宝账号或微信标识，只用于向你付款，加密保存。',
      ],
    },
    {
      title: '手机权限',
      paragraphs: [
        '位置、相机（扫码和拍照）和通知权限都在第一次用到时才申请，拒绝后其他功能照常使用。相册和文件只读取你选中的内容。',
      ],
    },
    {
      title: '谁能看到',
      paragraphs: [
        '本公司的管理员和人事可以查看你的档案，查看或导出完整证件号码、账号都会留下记录。面试官和零工负责人只能看到分配给自己的工作，看不到薪酬和证件号码。推荐人可以看到被推荐人的进展。其他公司看不到你在这家公司的信息。',
        '付款时，姓名、收款账户和金额会提供给支付宝、微信支付或银行。发短信时，手机号和短信内容会提供给短信服务商。公司依法向税务和社保机构申报；派遣、外包人员的工时会提供给其所属单位。',
      ],
    },
    {
      title: '保存多久',
      paragraphs: [
        `应聘资料在确定不录用 ${REJECTED_CANDIDATE_RETENTION_DAYS} 天后删除。通知保存 ${NOTIFICATION_RETENTION_DAYS} 天，上传后没有使用的文件保存 ${UNATTACHED_UPLOAD_RETENTION_DAYS} 天，导出的压缩包保存 ${EXPORT_RETENTION_DAYS} 天。`,
        `其他记录在你注销账号前一直保存。注销后，联系方式和收款账户保留到离职且款项结清后 ${CONTACT_RETENTION_DAYS} 天；合同等文件保留到离职后 ${RETENTION_YEARS.documents} 年；打卡和申请记录保留到离职后 ${RETENTION_YEARS.attendance} 年；姓名、证件号码和薪酬个税记录保留到最后一次付款当年结束后 ${RETENTION_YEARS.pay} 年。到期后自动删除或匿名化。`,
      ],
    },
    {
      title: '你的权利',
      paragraphs: [
        '在“我的 > 隐私”中，你可以查看和撤回同意、导出自己的数据、注销账号。注销前会列出哪些记录需要保留、保留到什么时候，注销不影响公司应付给你的款项。',
        '如需更正档案、提前删除应聘资料或投诉，请联系这家公司的管理员或人事。你也可以向当地网信部门投诉。',
      ],
    },
    {
      title: '未成年人和政策更新',
      paragraphs: ['灵班不面向未满 16 周岁的人。本政策更新后，应用会再次请你阅读并同意。'],
    },
  ],
  operatorTitle: '运营者和联系方式',
  describeOperator: ({ name, contact }) => [
    `灵班由${name}运营，受各公司委托保存和处理上述信息。`,
    `对本政策有疑问，或联系不上所在公司时，请联系：${contact}`,
  ],
};

const ENGLISH_NOTICE = {
  title: 'Privacy notice',
  dateLabel: 'Updated ',
  introduction:
    'Companies use Lingban to hire, record attendance and pay. The company that you work for or apply to decides how your personal data is used, and is responsible for it. Lingban shows no advertising, does not track you and sells no data.',
  sections: [
    {
      title: 'What is collected, and why',
      paragraphs: [
        'Account: your mobile number and name, to sign you in and to text you codes and messages about shifts, interviews and signing. Your network address is used to limit abuse, and is recorded when you sign a document.',
        'Work: your job, address, emergency contact, contracts and handwritten signature, shifts, clock-ins, and leave and overtime requests, to make and carry out your contract.',
        'Pay: wages, social insurance, housing fund, tax deductions, tax and payments, to calculate your pay, send it and file tax.',
        "Applications: your name, mobile number, résumé, interview records and onboarding details, for that company's hiring.",
        'Gigs and referrals: the tasks that you take, photos of finished work and who referred whom, to accept the work and pay for it.',
      ],
    },
    {
      title: 'Sensitive data that needs your separate consent',
      paragraphs: [
        'Precise location: read only while a clock-in or inspection screen is open, to check that you are at the site, and never in the background. It is also read once when an Admin or HR user sets a site with "Use my current location".',
        'ID number: for contracts, social insurance and tax filing. It is stored encrypted.',
        'Payout account: your bank card, Alipay account or WeChat identifier, only to pay you. It is stored encrypted.',
      ],
    },
    {
      title: 'Phone permissions',
      paragraphs: [
        'Location, the camera (for QR codes and photos) and notifications are each requested when first needed. If you refuse one, the rest of the app still works. Only the photos and files that you pick are read.',
      ],
    },
    {
      title: 'Who can see it',
      paragraphs: [
        "The company's Admin and HR users can see your record. Each time they view or export a full ID or account number, that is logged. Interviewers and gig supervisors see only the work assigned to them, and no pay or ID numbers. A referrer sees the progress of the people they referred. No other company can see your data at this one.",
        'To pay you, your name, account and the amount go to Alipay, WeChat Pay or the bank. To text you, your number and the message go to the SMS provider. The company files with the tax and social insurance authorities, and gives the hours of dispatched and outsourced staff to their own employer.',
      ],
    },
    {
      title: 'How long it is kept',
      paragraphs: [
        `An application is deleted ${REJECTED_CANDIDATE_RETENTION_DAYS} days after it is rejected. Notifications are kept for ${NOTIFICATION_RETENTION_DAYS} days, uploads that were never used for ${UNATTACHED_UPLOAD_RETENTION_DAYS} days, and exported zip files for ${EXPORT_RETENTION_DAYS} days.`,
        `Other records are kept until you close your account. After that, contact details and payout accounts stay until ${CONTACT_RETENTION_DAYS} days after you have left and been paid in full; documents for ${RETENTION_YEARS.documents} years after you leave; clock-ins and requests for ${RETENTION_YEARS.attendance} years after you leave; and your name, ID number, pay and tax records for ${RETENTION_YEARS.pay} years after the year of your last payment. Each is then deleted or anonymized automatically.`,
      ],
    },
    {
      title: 'Your rights',
      paragraphs: [
        'Under Account > Privacy you can see and withdraw your consents, export your data and close your account. Before closing, you see what must be kept and until when. Closing does not affect money that the company owes you.',
        "To correct your record, have an application deleted sooner or complain, contact the company's Admin or HR. You can also complain to your local cyberspace administration.",
      ],
    },
    {
      title: 'Children and changes',
      paragraphs: [
        'Lingban is not for anyone under 16. When this notice changes, the app asks you to read and agree to it again.',
      ],
    },
  ],
  operatorTitle: 'Operator and contact',
  describeOperator: ({ name, contact }) => [
    `Lingban is run by ${name}, which stores and processes this data on each company's behalf.`,
    `If you have a question about this notice, or cannot reach your company, contact: ${contact}`,
  ],
};

export const PRIVACY_NOTICES = { zh: CHINESE_NOTICE, en: ENGLISH_NOTICE };

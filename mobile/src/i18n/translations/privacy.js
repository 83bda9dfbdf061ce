export const privacy = {
  zh: {
    title: '隐私',
    candidate: {
      erase: '立即删除应聘资料',
      eraseMessage: '{{name}}的申请、简历、面试和录用记录将被删除，无法恢复。',
      retention: '标记为不合适 {{dayCount}} 天后会自动删除。',
    },
    notice: {
      title: '隐私政策',
      agree: '同意并继续',
      decline: '不同意',
      declined: '不同意就无法使用灵班。你可以直接关闭应用，请公司用其他方式记录考勤、发放工资条。',
    },
    export: {
      start: '生成压缩包',
      share: '保存或分享',
      requestedAt: '{{time}} 导出',
      statuses: { running: '{{progressPercent}}%', ready: '已生成', failed: '失败' },
      hints: {
        running: '正在生成，可以先离开，稍后再来。',
        ready: '{{time}} 前可以下载',
        failed: '压缩包没有生成，原有记录不受影响。',
      },
    },
    evidence: {
      title: '导出证据包',
      hint: '用于劳动仲裁或监察',
      description:
        '把{{name}}在这段时间的已签文件、打卡考勤、审批、工资条及确认记录、付款凭证和操作日志打成一个压缩包，附目录和 SHA-256 校验清单。导出和下载都会记入此人的动态，本人可以看到。',
      gigDescription:
        '把{{name}}在这段时间的已签协议、零工记录、打卡、完工照片、付款凭证和操作日志打成一个压缩包，附目录和 SHA-256 校验清单。导出和下载都会记入操作日志。',
      from: '开始日期',
      to: '结束日期',
    },
    personal: {
      title: '导出我的数据',
      description:
        '把你在{{companyName}}的个人资料、已签文件、排班考勤、工资条、付款、零工和推荐记录打成一个压缩包，里面是 Excel 和 PDF 文件。',
      warning: '压缩包含有完整的证件号码和收款账号，请妥善保管。',
      fileTitle: '我的数据',
      restart: '重新生成',
    },
    consents: {
      title: '我的授权',
      names: { location: '位置', id_number: '证件号码', payout_account: '收款账户' },
      given: '已同意',
      notGiven: '未同意',
      notGivenHint: '需要你提供时会先询问',
      withdraw: '撤回同意',
      withdrawNamed: '撤回同意：{{name}}',
      consequences: {
        location: '灵班将不再读取你的位置。重新同意前你不能打卡，但可以提交补卡申请。已有的打卡记录会保留。',
        id_number:
          '如果你是公司员工，或已有付给你的款项，公司须依法保留证件号码，用于合同、社保和个税。否则，证件号码和一起填写的收款信息会立即删除，重新填写前无法向你付款。',
        payout_account:
          '你的银行卡、支付宝账号和微信绑定会立即删除，已发起的付款不受影响。欠你的款项仍然要付，但你需要重新添加账户，或和公司商量其他付款方式。',
      },
    },
    closure: {
      title: '注销账号',
      description:
        '注销后，你不能再进入{{companyName}}，也不能在这里打卡、签署文件或查看工资条，且无法恢复。你在其他公司的账号不受影响。',
      payContinues: '注销不等于辞职。公司应付的款项仍会照常付给你。',
      lastMember: '你是公司的最后一位成员。注销后没有人能再打开这家公司，依法需要保存的记录请先导出。',
      queuedEvents: '这部手机上还有没上传的打卡。请联网等它们上传后再注销。',
      addPayoutAccount: '添加收款账户',
      deletedTitle: '立即删除',
      deleted: '登录手机号、通知、微信绑定、人才库资料，以及下面没有列出的其他个人信息',
      keptTitle: '需要保留',
      keptNote: '这些记录用于结清款项，或是劳动和税收法规要求保存的，到期后自动删除或匿名化。',
      nothingKept: '没有需要保留的记录',
      exportFirst: '先导出我的数据',
      sendCode: '获取注销验证码',
      codeMessage: '输入发送到 {{phone}} 的验证码，永久注销你在{{companyName}}的账号。',
      confirm: '永久注销账号',
      closedTitle: '账号已注销',
      closedMessage: '你在{{companyName}}的账号已注销。下面的内容也会用短信发给你。',
      done: '完成',
    },
  },
  en: {
    title: 'Privacy',
    candidate: {
      erase: 'Delete this application now',
      eraseMessage:
        "{{name}}'s application, résumé, interviews and offer will be deleted. This cannot be undone.",
      retention: 'It is deleted automatically {{dayCount}} days after the rejection.',
    },
    notice: {
      title: 'Privacy notice',
      agree: 'Agree and continue',
      decline: 'I do not agree',
      declined:
        'Lingban cannot be used without your agreement. You can close the app and ask your company to record your hours and give you payslips another way.',
    },
    export: {
      start: 'Create zip file',
      share: 'Save or share',
      requestedAt: 'Requested {{time}}',
      statuses: { running: '{{progressPercent}}%', ready: 'Ready', failed: 'Failed' },
      hints: {
        running: 'Being created. You can leave and come back.',
        ready: 'Available until {{time}}',
        failed: 'The zip file was not created. No record was affected.',
      },
    },
    evidence: {
      title: 'Export evidence',
      hint: 'For a labour dispute or inspection',
      description:
        "One zip file of {{name}}'s signed documents, clock-ins, attendance, approvals, payslips with their confirmations, payment receipts and audit entries, with an index and a SHA-256 list. Each export and download appears in their activity, which they can see.",
      gigDescription:
        "One zip file of {{name}}'s signed agreements, gigs, clock-ins, proof photos, payment receipts and audit entries, with an index and a SHA-256 list. Each export and download appears in the audit log.",
      from: 'From',
      to: 'To',
    },
    personal: {
      title: 'Export my data',
      description:
        'One zip of Excel and PDF files with your records at {{companyName}}: your profile, signed documents, shifts, attendance, payslips, payments, gigs and referrals.',
      warning: 'It holds your full ID and account numbers, so keep it safe.',
      fileTitle: 'My data',
      restart: 'Create a new one',
    },
    consents: {
      title: 'My consents',
      names: { location: 'Location', id_number: 'ID number', payout_account: 'Payout account' },
      given: 'Given',
      notGiven: 'Not given',
      notGivenHint: 'You are asked before you provide it',
      withdraw: 'Withdraw consent',
      withdrawNamed: 'Withdraw consent: {{name}}',
      consequences: {
        location:
          'Lingban stops reading your location. Until you agree again you cannot clock in, but you can request a clock correction. Earlier clock-ins are kept.',
        id_number:
          'If you are an employee or have a payment from the company, the law requires it to keep your ID number for contracts, social insurance and tax. Otherwise the number and the payout details entered with it are deleted now, and you cannot be paid until you enter them again.',
        payout_account:
          'Your bank card, Alipay account and WeChat link are deleted now. A payment that has started still completes. You are still owed your pay, but you must add an account again or agree on another method with the company.',
      },
    },
    closure: {
      title: 'Close my account',
      description:
        'You lose access to {{companyName}} for good: no more clocking in, signing or reading payslips here. Your accounts at other companies stay open.',
      payContinues: 'Closing is not a resignation. The company still pays you what it owes.',
      lastMember:
        'You are the last member, so nobody can open this company afterwards. First export any records that the law requires you to keep.',
      queuedEvents:
        'This phone has clock-ins that are not sent yet. Stay online until they are, then close your account.',
      addPayoutAccount: 'Add a payout account',
      deletedTitle: 'Deleted at once',
      deleted:
        'Your sign-in number, notifications, WeChat link, talent pool profile and other personal data not listed below',
      keptTitle: 'What is kept',
      keptNote:
        'These records are needed to finish paying you, or are required by labour and tax law. Each is deleted or anonymized automatically when its period ends.',
      nothingKept: 'No record needs to be kept',
      exportFirst: 'Export my data first',
      sendCode: 'Send a code to close',
      codeMessage: 'To close your account at {{companyName}} permanently, enter the code sent to {{phone}}.',
      confirm: 'Close my account permanently',
      closedTitle: 'Account closed',
      closedMessage: 'Your account at {{companyName}} is closed. You also get this list by text message.',
      done: 'Done',
    },
  },
};

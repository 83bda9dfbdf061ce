export const notifications = {
  zh: {
    title: '消息',
    titleWithCount: '消息，{{unreadCount}} 条未读',
    unread: '未读',
    markAllRead: '全部标为已读',
    empty: '暂无消息',
    emptyMessage: '排班、审批、工资条和待签文件的提醒都会出现在这里。',
    permissionOff: '手机通知未开启，你可能会错过排班变动和待签文件。',
    turnOn: '开启通知',
    otherCompany: '这条消息来自另一家公司，请在“我的”中切换公司后查看。',
  },
  en: {
    title: 'Notifications',
    titleWithCount: 'Notifications, {{unreadCount}} unread',
    unread: 'New',
    markAllRead: 'Mark all as read',
    empty: 'No notifications yet',
    emptyMessage: 'News about shifts, requests, payslips and documents to sign appears here.',
    permissionOff:
      'Notifications are off on this phone, so you may miss a shift change or a document to sign.',
    turnOn: 'Turn on notifications',
    otherCompany: 'This notification is from another company. Switch company under Account to open it.',
  },
};

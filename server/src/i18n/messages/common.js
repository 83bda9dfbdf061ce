export const messages = {
  invalid_request: { zh: '无法读取请求内容，请重试', en: 'The request could not be read. Try again.' },
  json_required: {
    zh: '请求内容必须是 JSON（Content-Type: application/json）',
    en: 'The request must be JSON (Content-Type: application/json).',
  },
  invalid_fields: {
    zh: ({ firstMessage }) => `填写的内容有误：${firstMessage}`,
    en: ({ firstMessage }) => `Check what you entered: ${firstMessage}`,
  },
  value_out_of_range: { zh: '填写的数值超出允许的范围', en: 'A value is outside the allowed range.' },
  request_too_large: { zh: '提交的内容超过 1 MB', en: 'The request is larger than 1 MB.' },
  unauthenticated: { zh: '登录已失效，请重新登录', en: 'Your session has ended. Sign in again.' },
  forbidden: { zh: '你没有权限进行此操作', en: 'You do not have permission to do this.' },
  not_found: { zh: '找不到该记录，可能已被删除', en: 'This record was not found. It may have been deleted.' },
  record_in_use: { zh: '该记录正在使用中，不能删除', en: 'This record is in use and cannot be deleted.' },
  duplicate_record: { zh: '已存在相同的记录', en: 'This record already exists.' },
  concurrent_change: {
    zh: '其他人正在修改这条记录，请重试',
    en: 'Someone else is changing this record. Try again.',
  },
  too_many_requests: { zh: '操作太频繁，请稍后再试', en: 'Too many attempts. Try again later.' },
  internal_error: {
    zh: '服务暂时出错，请稍后重试',
    en: 'Something went wrong on our side. Try again shortly.',
  },
  service_unavailable: {
    zh: '服务暂时不可用，请稍后重试',
    en: 'The service is unavailable at the moment. Try again shortly.',
  },
  page_brand: { zh: '灵班', en: 'Lingban' },
  page_refusal_title: { zh: '无法继续', en: 'Unable to continue' },
};

export const messages = {
  file_missing: { zh: '请选择一个非空文件', en: 'Choose a file that is not empty.' },
  file_too_large: { zh: '文件不能超过 20 MB', en: 'A file can be at most 20 MB.' },
  file_storage_unavailable: {
    zh: '暂时无法保存或读取文件，请稍后重试',
    en: 'Files cannot be saved or opened at the moment. Try again shortly.',
  },
  file_type_unsupported: {
    zh: '文件已损坏或格式不受支持。请另存为 PDF、图片、.docx、.xlsx 或 CSV 后重试',
    en: 'This file is damaged, or its format is not supported. Save it as a PDF, image, .docx, .xlsx or CSV file.',
  },
  file_type_unexpected: {
    zh: ({ name }) => `这里不能使用“${name}”这种格式的文件`,
    en: ({ name }) => `The format of "${name}" cannot be used here.`,
  },
};

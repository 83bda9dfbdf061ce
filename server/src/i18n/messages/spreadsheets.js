export const messages = {
  spreadsheet_unreadable: {
    zh: '无法读取该文件：它可能已损坏、设有密码或不是表格。请用 Excel 或 WPS 另存为不带密码的 .xlsx 后重试',
    en: 'This file cannot be read: it is damaged, password-protected or not a spreadsheet. Save it as .xlsx without a password and try again.',
  },
  spreadsheet_too_large: {
    zh: ({ maxRowCount }) =>
      `表格太大，一次最多导入 ${maxRowCount.toLocaleString('en')} 行。请只把需要的行和列复制到新表格，或分批导入`,
    en: ({ maxRowCount }) =>
      `This spreadsheet is too large. An import takes at most ${maxRowCount.toLocaleString('en')} rows. Copy the rows and columns you need to a new file, or split it.`,
  },
  spreadsheet_sheet_missing: {
    zh: ({ sheetName }) => `文件中没有名为“${sheetName}”的工作表`,
    en: ({ sheetName }) => `The file has no sheet named "${sheetName}".`,
  },
  spreadsheet_empty: {
    zh: '表头下面没有数据，请填写后再导入',
    en: 'There are no rows below the header. Fill some in and try again.',
  },
  spreadsheet_header_missing: {
    zh: ({ columnNames }) => `没有找到表头。表格需要一行列名，例如：${columnNames.join('、')}`,
    en: ({ columnNames }) =>
      `No header row was found. The file needs column names such as ${columnNames.join(', ')}.`,
  },
  spreadsheet_columns_missing: {
    zh: ({ columnNames }) => `表格缺少必需的列：${columnNames.join('、')}`,
    en: ({ columnNames }) => `The file lacks a required column: ${columnNames.join(', ')}.`,
  },
  spreadsheet_column_duplicate: {
    zh: ({ columnName }) => `表格中有多列“${columnName}”，请只保留一列`,
    en: ({ columnName }) => `The file has more than one "${columnName}" column. Keep only one.`,
  },
  spreadsheet_cell_required: { zh: '不能为空', en: 'This cannot be empty.' },
  spreadsheet_cell_corrupt: {
    zh: ({ text }) => `“${text}”是公式错误或乱码，请填写实际内容`,
    en: ({ text }) => `"${text}" is a formula error or garbled text. Enter the value itself.`,
  },
  spreadsheet_number_rounded: {
    zh: '号码被 Excel 存成了数字，末几位已丢失。请把该列设为“文本”后重新输入',
    en: 'Excel stored this as a number, so its last digits are lost. Format the column as Text and type it again.',
  },
  spreadsheet_date_invalid: {
    zh: ({ text }) => `“${text}”不是完整的日期，请按“年-月-日”填写，如 2026-03-02`,
    en: ({ text }) => `"${text}" is not a full date. Write year-month-day, such as 2026-03-02.`,
  },
  spreadsheet_date_nonexistent: {
    zh: ({ text }) => `日期“${text}”不存在`,
    en: ({ text }) => `There is no such date as "${text}".`,
  },
  spreadsheet_date_ambiguous: {
    zh: ({ text }) => `“${text}”分不清月和日，请按“年-月-日”填写，如 2026-03-02`,
    en: ({ text }) => `Day and month are ambiguous in "${text}". Write year-month-day, such as 2026-03-02.`,
  },
  spreadsheet_month_invalid: {
    zh: ({ text }) => `“${text}”不是月份，请按“年-月”填写，如 2026-03`,
    en: ({ text }) => `"${text}" is not a month. Write year-month, such as 2026-03.`,
  },
  spreadsheet_amount_invalid: {
    zh: ({ text }) => `“${text}”不是金额，请填写数字，最多两位小数，如 8000.00`,
    en: ({ text }) => `"${text}" is not a number with at most two decimals, such as 8000.00.`,
  },
  spreadsheet_integer_invalid: {
    zh: ({ text }) => `“${text}”不是整数`,
    en: ({ text }) => `"${text}" is not a whole number.`,
  },
  spreadsheet_choice_invalid: {
    zh: ({ text, choices }) => `无法识别“${text}”，请填写：${choices.join('、')}`,
    en: ({ text, choices }) => `"${text}" is not recognized. Use one of: ${choices.join(', ')}.`,
  },
};

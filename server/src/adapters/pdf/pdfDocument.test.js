import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractPdfText } from '@lingban/dev/testing/pdfText';
import { renderPdf, toPrintableText } from './pdfDocument.js';

test('renders Chinese text that can be extracted', async () => {
  const content = await renderPdf({ title: '工资条', createdAt: new Date(0) }, document =>
    document.text('实发工资'),
  );

  assert.equal(await extractPdfText(content), '实发工资');
});

test('replaces a character that the font lacks by its code point', () => {
  assert.equal(toPrintableText('𠮷田'), '[U+20BB7]田');
});

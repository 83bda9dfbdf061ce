import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findChanges } from './changes.js';
import { normalizeCity } from './cities.js';
import { matchRoster } from './rosterMatching.js';
import { findIdNumberIssue } from './schemas.js';

describe('normalizeCity', () => {
  test('gives one spelling for the forms of a known city', () => {
    assert.deepEqual(
      new Set(['上海', '上海市', 'Shanghai', ' SHANGHAI city'].map(normalizeCity)),
      new Set(['上海']),
    );
  });

  test('keeps an unknown city and a two-character name that ends in 市', () => {
    assert.deepEqual(['Lhasa', '芒市'].map(normalizeCity), ['Lhasa', '芒市']);
  });
});

describe('findIdNumberIssue', () => {
  const person = { idType: 'resident_id', idNumber: '11010519491231002X' };

  test('accepts a hire on the 16th birthday', () => {
    assert.equal(findIdNumberIssue({ ...person, hireDate: '1965-12-31' }), undefined);
  });

  test('refuses a hire one day earlier, whatever the ID type', () => {
    assert.match(findIdNumberIssue({ ...person, idType: 'passport', hireDate: '1965-12-30' }).en, /under 16/);
  });

  test('refuses a wrong check character', () => {
    assert.match(findIdNumberIssue({ ...person, idNumber: '110105194912310021' }).en, /not a valid/);
  });
});

describe('findChanges', () => {
  const employee = { workerType: 'dispatched', payrollTreatment: 'full' };

  test('keeps a custom payroll treatment while the worker type stays', () => {
    assert.deepEqual(findChanges(employee, { workerType: 'dispatched' }), {});
  });

  test("applies the new worker type's default payroll treatment", () => {
    assert.equal(findChanges(employee, { workerType: 'parttime' }).payrollTreatment, 'injury_only');
  });
});

describe('matchRoster', () => {
  const person = { name: '张伟', departmentId: 'kitchen', hireDate: '2026-01-05' };
  const employee = { ...person, idNumber: 'ID1', phone: '13500000001', status: 'active' };

  for (const [description, fields] of [
    ['the ID number alone', { name: '张玮', idNumber: 'ID1', phone: '13500000002' }],
    ['the phone alone', { name: '张玮', phone: '13500000001' }],
    ['a padded name and the department', { ...person, name: '张　伟' }],
    ['the name, department and hire date with a new phone', { ...person, phone: '13500000002' }],
  ]) {
    test(`matches by ${description}`, () => {
      assert.deepEqual(matchRoster([employee], [fields]), [{ employee }]);
    });
  }

  for (const [description, fields] of [
    ['another ID number', { ...employee, idNumber: 'ID2' }],
    ['another department', { ...person, departmentId: 'office' }],
    ['another phone and hire date', { ...person, phone: '13500000002', hireDate: '2026-03-01' }],
  ]) {
    test(`treats a namesake with ${description} as new`, () => {
      assert.deepEqual(matchRoster([employee], [fields]), [{ employee: undefined }]);
    });
  }

  test('does not match someone who has left by the phone alone', () => {
    const matches = matchRoster([{ ...employee, status: 'left' }], [{ name: '李娜', phone: employee.phone }]);

    assert.deepEqual(matches, [{ employee: undefined }]);
  });

  test("treats a successor with an employee's phone, but another name and hire date, as new", () => {
    const matches = matchRoster(
      [employee],
      [{ name: '李娜', phone: employee.phone, hireDate: '2026-03-01' }],
    );

    assert.deepEqual(matches, [{ employee: undefined }]);
  });

  test('does not match by name an employee whom a later row identifies', () => {
    assert.deepEqual(matchRoster([employee], [person, employee]), [{ employee: undefined }, { employee }]);
  });

  test('reports a changed row that fits two namesakes as ambiguous', () => {
    assert.deepEqual(matchRoster([employee, { ...person }], [{ ...person, jobTitle: 'Cook' }]), [
      { isAmbiguous: true },
    ]);
  });
});

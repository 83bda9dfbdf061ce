import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend();

/** Returns one department per name, each a child of the one before. */
async function createChain(admin, names) {
  const departments = [];
  for (const name of names) {
    departments.push(await admin.post('/departments', { name, parentId: departments.at(-1)?.id }));
  }
  return departments;
}

async function listPaths(admin) {
  const { items } = await admin.get('/departments');
  return items.map(department => department.pathNames.join('/'));
}

function moveDepartment(admin, department, parent) {
  return admin.sendRequest('patch', `/departments/${department.id}`, { parentId: parent.id });
}

test('counts active and leaving employees of the whole subtree as headcount', async () => {
  const admin = await backend.createCompany();
  const [parent, child] = await createChain(admin, ['A', 'B']);
  await backend.createEmployee(admin, { departmentId: parent.id });
  await backend.createEmployee(admin, { departmentId: child.id, hireDate: '2026-04-01' });
  for (const exitDate of ['2026-03-01', '2026-03-02']) {
    const { id } = await backend.createEmployee(admin, { departmentId: child.id });
    await admin.post(`/employees/${id}/exit`, { exitDate, exitReason: 'resignation' });
  }

  const { items } = await admin.get('/departments');

  assert.deepEqual(
    items.map(department => department.headcount),
    [2, 1],
  );
});

test('renames a department without moving it', async () => {
  const admin = await backend.createCompany();
  const [parent, child] = await createChain(admin, ['A', 'B']);
  await admin.post('/departments', { name: 'C', parentId: parent.id });

  await admin.patch(`/departments/${child.id}`, { name: 'Z' });

  assert.deepEqual(await listPaths(admin), ['A', 'A/Z', 'A/C']);
});

test('moves a department to the top level with its subtree', async () => {
  const admin = await backend.createCompany();
  const [, child] = await createChain(admin, ['A', 'B', 'C']);

  await admin.patch(`/departments/${child.id}`, { parentId: null });

  assert.deepEqual(await listPaths(admin), ['A', 'B', 'B/C']);
});

test('reorders siblings by sortOrder', async () => {
  const admin = await backend.createCompany();
  await createChain(admin, ['A']);
  await createChain(admin, ['B']);
  const [last] = await createChain(admin, ['C']);

  await admin.patch(`/departments/${last.id}`, { sortOrder: 1 });

  assert.deepEqual(await listPaths(admin), ['A', 'C', 'B']);
});

test('refuses the name of a sibling', async () => {
  const admin = await backend.createCompany();
  await createChain(admin, ['A']);

  const { body } = await admin.sendRequest('post', '/departments', { name: 'A' });

  assert.equal(body.code, 'department_name_taken');
});

test('refuses to move a department below its descendant', async () => {
  const admin = await backend.createCompany();
  const [root, , leaf] = await createChain(admin, ['A', 'B', 'C']);

  assert.equal((await moveDepartment(admin, root, leaf)).body.code, 'department_cycle');
});

test('refuses one of two concurrent moves that would form a cycle', async () => {
  const admin = await backend.createCompany();
  const [first] = await createChain(admin, ['A']);
  const [second] = await createChain(admin, ['B']);

  const responses = await Promise.all([
    moveDepartment(admin, first, second),
    moveDepartment(admin, second, first),
  ]);

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
});

test('refuses a move that would put a descendant on level 21', async () => {
  const admin = await backend.createCompany();
  const [deepRoot] = await createChain(admin, Array(20).fill('A'));
  const [otherRoot] = await createChain(admin, ['B']);

  assert.equal((await moveDepartment(admin, deepRoot, otherRoot)).body.code, 'department_too_deep');
});

test('refuses to delete a department whose only employee has yet to start', async () => {
  const admin = await backend.createCompany();
  const { departmentId } = await backend.createEmployee(admin, { hireDate: '2026-04-01' });

  const { status, body } = await admin.sendRequest('delete', `/departments/${departmentId}`);

  assert.deepEqual([status, body.code], [409, 'department_has_employees']);
});

test('refuses to delete a department that has a child', async () => {
  const admin = await backend.createCompany();
  const [parent] = await createChain(admin, ['A', 'B']);

  const { body } = await admin.sendRequest('delete', `/departments/${parent.id}`);

  assert.equal(body.code, 'department_has_children');
});

test('deletes a department and keeps the employee who has left it', async () => {
  const admin = await backend.createCompany();
  const { id, departmentId } = await backend.createEmployee(admin);
  await admin.post(`/employees/${id}/exit`, { exitDate: '2026-02-28', exitReason: 'resignation' });

  await admin.delete(`/departments/${departmentId}`);

  assert.equal((await admin.get(`/employees/${id}`)).departmentId, null);
});

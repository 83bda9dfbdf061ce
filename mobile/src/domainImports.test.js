import { isValidResidentId } from '@lingban/domain/identifiers/identifiers';

// Domain tests run in Node, which gives a CommonJS module a default export where Babel gives none.
test("resolves the domain's stdnum import under the app's Babel preset", () => {
  expect(isValidResidentId('11010519491231002X')).toBe(true);
});

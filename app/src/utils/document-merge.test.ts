import fc from 'fast-check';
import { mergeEdits, partsThatDiffer } from './document-merge';

const trucks = (...ids) => ids.map((id) => ({ id, name: id.toUpperCase() }));
const base = {
  title: 'Insurance',
  categoryId: null,
  typeId: null,
  number: null,
  issueDate: null,
  expiryDate: '2027-03-01',
  vehicles: trucks('a', 'b'),
  drivers: [],
  notes: null,
};

describe('joining two edits of a document', () => {
  it('keeps the links that each added and drops those that either removed', () => {
    const merged = mergeEdits(
      base,
      { ...base, vehicles: trucks('b', 'c') },
      { ...base, vehicles: trucks('a', 'b', 'd') },
    );
    expect(merged).toMatchObject({ values: { vehicles: trucks('b', 'd', 'c') }, clashes: [] });
  });

  it('never pairs one person’s category with the other’s type', () => {
    const sorted = { ...base, categoryId: 'insurance' };
    const merged = mergeEdits(sorted, { ...sorted, categoryId: 'permits' }, { ...sorted, typeId: 'policy' });
    expect(merged).toMatchObject({
      values: { categoryId: 'permits', typeId: null },
      clashes: ['classification'],
    });
  });

  it('loses no change of either person without naming it as a clash', () => {
    const text = fc.constantFrom(null, 'one', 'two');
    const anyEdit = fc
      .record({ title: fc.constantFrom('Insurance', 'Policy', 'Cover'), number: text, notes: text })
      .map((changes) => ({ ...base, ...changes }));
    fc.assert(
      fc.property(anyEdit, anyEdit, (mine, theirs) => {
        const { values, clashes } = mergeEdits(base, mine, theirs);
        for (const part of partsThatDiffer(base, mine)) expect(values[part]).toBe(mine[part]);
        for (const part of partsThatDiffer(base, theirs)) {
          expect(clashes.includes(part)).toBe(values[part] !== theirs[part]);
          if (mine[part] === base[part]) expect(values[part]).toBe(theirs[part]);
        }
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

import { createPdfFileName } from '../../lib/pdf/createPdfFileName';
import { createUniqueName } from '../../lib/simulation/createUniqueName';

it.each([
  ['Crédito · Banco Ñandú', 'Crédito Banco Ñandú.pdf'],
  ['<b>Tom & Jerry</b>', 'b Tom Jerry b.pdf'],
  ['../50% off?#', '50 off.pdf'],
  ['🚗', 'Cuotalia.pdf'],
])('names the PDF of %j %j', (name, expected) => {
  expect(createPdfFileName(name)).toBe(expected);
});

it.each([
  { name: 'Car', usedNames: [], expected: 'Car' },
  { name: 'Car', usedNames: ['Car', 'Car (2)'], expected: 'Car (3)' },
  { name: 'Car (2)', usedNames: ['Car (2)'], expected: 'Car (3)' },
  { name: 'x'.repeat(60), usedNames: ['x'.repeat(60)], expected: `${'x'.repeat(56)} (2)` },
  {
    name: `${'x'.repeat(55)}🚗`,
    usedNames: [`${'x'.repeat(55)}🚗`],
    expected: `${'x'.repeat(55)} (2)`,
  },
])('makes $name unique as $expected', ({ name, usedNames, expected }) => {
  expect(
    createUniqueName(
      name,
      usedNames.map((usedName) => ({ name: usedName })),
    ),
  ).toBe(expected);
});

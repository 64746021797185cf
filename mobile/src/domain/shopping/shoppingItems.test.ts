import { buildEntity } from '../../../../dev/fixtures/testRecords';
import { putRecord, updateRecord } from '../records/changes';
import { buildItemAdditions, parseItemLines } from './shoppingItems';

describe('parseItemLines', () => {
  it.each([
    ['line endings', 'Milk\r\nEggs\nRice', ['Milk', 'Eggs', 'Rice']],
    ['blank lines and spaces', '\n  Oat   milk \n \n', ['Oat milk']],
    ['bullets', '- Milk\n• Eggs\n* Rice', ['Milk', 'Eggs', 'Rice']],
    ['numbering', '1. Milk\n2) Eggs', ['Milk', 'Eggs']],
    ['checkboxes', '- [ ] Milk\n[x] Eggs\n☐ Rice', ['Milk', 'Eggs', 'Rice']],
    ['duplicates', 'Milk\nmilk', ['Milk']],
  ])('removes %s', (_, text, expectedLines) => {
    expect(parseItemLines(text)).toEqual(expectedLines);
  });

  it.each(['1.5 kg flour', '2 onions', 'Tomatoes, chopped'])('keeps %j whole', (text) => {
    expect(parseItemLines(text)).toEqual([text]);
  });
});

describe('buildItemAdditions', () => {
  const checkedMilk = buildEntity('shoppingItem', { id: 'checked', checked: true });
  const uncheckedMilk = buildEntity('shoppingItem', { id: 'unchecked' });
  const input = { texts: ['milk'], existingItems: [], houseId: null, generateId: () => 'new' };

  it('creates an item in the given house', () => {
    expect(buildItemAdditions({ ...input, houseId: 'house' })).toEqual([
      putRecord('shoppingItem', { id: 'new', houseId: 'house', text: 'milk', checked: false }),
    ]);
  });

  it('unchecks a checked item of the same text', () => {
    expect(buildItemAdditions({ ...input, existingItems: [checkedMilk] })).toEqual([
      updateRecord('shoppingItem', 'checked', { checked: false }),
    ]);
  });

  it('skips a text that is already unchecked', () => {
    expect(buildItemAdditions({ ...input, existingItems: [uncheckedMilk, checkedMilk] })).toEqual(
      [],
    );
  });
});

import { filterSuggestions, rankSuggestions } from './suggestions';

function buildUsage(text, fields = {}) {
  return { text, slot: 'dinner', ingredients: null, usageCount: 1, ...fields };
}

describe('rankSuggestions', () => {
  it('ranks by use in the slot, then by recency', () => {
    const usages = [
      buildUsage('Porridge', { slot: 'breakfast', usageCount: 9 }),
      buildUsage('Tacos'),
      buildUsage('Soup'),
      buildUsage('Pasta', { usageCount: 2 }),
    ];

    expect(rankSuggestions(usages, 'dinner').map(({ text }) => text)).toEqual([
      'Pasta',
      'Tacos',
      'Soup',
      'Porridge',
    ]);
  });

  it('merges the spellings of a dish under its latest ingredients', () => {
    const usages = [
      buildUsage('Pasta'),
      buildUsage('pasta', { ingredients: 'Pesto' }),
      buildUsage('PASTA', { ingredients: 'Passata' }),
    ];

    expect(rankSuggestions(usages, 'dinner')).toMatchObject([
      { text: 'Pasta', ingredients: 'Pesto' },
    ]);
  });
});

describe('filterSuggestions', () => {
  const suggestions = rankSuggestions(
    [buildUsage('Crêpes', { ingredients: 'Eggs' }), buildUsage('Soup')],
    'dinner',
  );

  it.each([
    ['', '', ['Crêpes', 'Soup']],
    ['CREP', '', ['Crêpes']],
    ['Crêpes', '', ['Crêpes']],
    ['Crêpes', 'Flour', []],
    ['Soup', '', []],
  ])('for text %j and ingredients %j returns %j', (text, ingredients, expectedTexts) => {
    const matches = filterSuggestions(suggestions, { text, ingredients });

    expect(matches.map((match) => match.text)).toEqual(expectedTexts);
  });
});

import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { typography } from '../theme/tokens';
import { AppText } from './AppText';
import { PinnedContent } from './layout/PinnedContent';
import { ListRow } from './ListRow';

it('lets body text grow to 200%', async () => {
  await render(<AppText>Biology</AppText>);

  expect(screen.getByText('Biology')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('limits pinned text to 150%', async () => {
  await render(<AppText>Biology</AppText>, { wrapper: PinnedContent });

  expect(screen.getByText('Biology')).toHaveProp('maxFontSizeMultiplier', 1.5);
});

it.each([
  ['title', 'body'],
  ['headline', 'title'],
  ['hero', 'headline'],
] as const)('keeps %s larger than %s at the maximum font scale', async (...variants) => {
  await render(
    <>
      {variants.map((variant) => (
        <AppText key={variant} variant={variant}>
          {variant}
        </AppText>
      ))}
    </>,
  );

  const [largerSize, smallerSize = Infinity] = variants.map(
    (variant) =>
      typography[variant].fontSize * screen.getByText(variant).props.maxFontSizeMultiplier,
  );
  expect(largerSize).toBeGreaterThan(smallerSize);
});

it.each([
  [1, 3],
  [2, 6],
  [3, 6],
])('at font scale %d, gives the title of a row %i lines', async (fontScale, expectedLineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await render(<ListRow title="Biology" />);

  expect(screen.getByText('Biology')).toHaveProp('numberOfLines', expectedLineCount);
});

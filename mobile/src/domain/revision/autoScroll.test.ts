import { calculateAutoScrollOffset } from './autoScroll';

const layout = {
  viewport: { top: 100, bottom: 700 },
  dropArea: { top: 200, bottom: 1200 },
  elapsedMs: 100,
};

it.each([
  ['stays in the middle of the viewport', 400, 400, 50, 400],
  ['scrolls down near the bottom edge', 400, 664, 50, 420],
  ['scrolls up near the top edge', 400, 136, -50, 380],
  ['scrolls up at full speed above the viewport', 400, 20, -50, 360],
  ['stays while the pointer is over the date targets', 400, 720, 50, 400],
  ['stays when a drag leads away from the edge at which it began', 400, 664, -5, 400],
  ['stops at the bottom of the drop area', 595, 690, 50, 600],
  ['stops at the top of the drop area', 205, 110, -50, 200],
  ['stays when the top of the drop area is already visible', 50, 110, -50, 50],
])('%s', (_, scrollOffset, absoluteY, translationY, expectedOffset) => {
  const pointer = { absoluteY, translationY };

  expect(calculateAutoScrollOffset({ ...layout, scrollOffset, pointer })).toBe(expectedOffset);
});

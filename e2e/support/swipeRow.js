const STEP_COUNT = 12;

/** Drags the locator `row` horizontally by `distance` pixels, negative to the left. */
export async function swipeRow(page, row, distance) {
  // Waits until the row is still and nothing covers it.
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + (width - distance) / 2;
  const centerY = y + height / 2;

  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  await page.mouse.move(startX + distance, centerY, { steps: STEP_COUNT });
  await page.mouse.up();
}

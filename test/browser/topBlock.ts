/** The first block that shows in the open text, once the list is still, and how much of it lies above the top. */
export async function topBlock(page) {
  const look = () =>
    page
      .getByTestId('text')
      .last()
      .evaluate((list) => {
        const edge = list.getBoundingClientRect().top;
        for (const block of list.querySelectorAll('[data-testid^="block:"]')) {
          // The list's cell holds the block with any control that stands by it.
          const { top, bottom, height } = block.parentElement.getBoundingClientRect();
          if (top <= edge + 1.5 && bottom > edge + 1.5)
            return { id: block.dataset.testid, above: (edge - top) / height };
        }
        return undefined;
      });

  let last = await look();
  for (;;) {
    await page.waitForTimeout(500);
    const next = await look();
    if (next && next.id === last?.id && next.above === last.above) return next;
    last = next;
  }
}

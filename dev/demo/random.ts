/** Returns a seeded generator, so that the demo looks the same on every machine. */
export function createRandom(seed: number) {
  let state = seed;
  const drawFraction = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  const drawInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(drawFraction() * (maximum - minimum + 1));
  return {
    drawFraction,
    drawInteger,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)]!,
  };
}

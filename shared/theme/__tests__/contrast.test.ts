import tokens from '../tokens.json';

// The relative luminance formula of WCAG 2.
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const [darker, lighter] = [computeLuminance(first), computeLuminance(second)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = ['content', 'muted', 'brand', 'gain', 'loss', 'note'] as const;
const FILL_COLORS = [
  'page',
  'card',
  'field',
  'brand-tint',
  'gain-tint',
  'loss-tint',
  'note-tint',
] as const;

test.each(['dark', 'light'] as const)(
  'every %s text colour has 4.5:1 contrast on every fill',
  (themeName) => {
    const palette = tokens.colors[themeName];
    const failingPairs = TEXT_COLORS.flatMap((text) =>
      FILL_COLORS.filter((fill) => computeContrast(palette[text], palette[fill]) < 4.5).map(
        (fill) => `${text} on ${fill}`,
      ),
    );
    expect(failingPairs).toEqual([]);
  },
);

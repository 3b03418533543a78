import { palettes } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(Object.entries(palettes))(
  'every text in the %s palette has a contrast of 4.5',
  (_name, palette) => {
    const tones = Object.values(palette.tones);
    const texts = [
      palette.text,
      palette.textSecondary,
      palette.accentText,
      ...tones.map(({ text }) => text),
    ];
    const grounds = [palette.page, palette.surface, palette.fill, palette.unread];
    const pairs = [
      ...texts.flatMap((text) => grounds.map((ground) => [text, ground])),
      ...tones.map(({ text, fill }) => [text, fill]),
      ...[palette.accent, ...Object.values(palette.markers)].map((ground) => [
        palette.onAccent,
        ground,
      ]),
    ];
    expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
  },
);

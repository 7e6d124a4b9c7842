import { colorsByScheme, tones, type ColorName } from './colors';

/** The relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairColors(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const pairs = [
  ...Object.values(tones),
  ...pairColors(['text', 'textSecondary', 'info', 'danger'], ['background', 'surface', 'muted']),
  ...pairColors(['onPrimary'], ['primary', 'successSolid', 'warningSolid', 'dangerSolid', 'badge']),
  ...pairColors(['onPrimarySecondary'], ['primaryStrong', 'primaryDeep']),
];

it.each(Object.entries(colorsByScheme))(
  'keeps a text contrast of 4.5 in the %s scheme',
  (_, colors) => {
    const lowContrastPairs = pairs.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  },
);

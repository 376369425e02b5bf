import {processColor} from 'react-native';
import {
  darkTheme,
  highlightTheme,
  lightTheme,
  retiredHighlightTheme,
} from './themes';

// axe-core cannot judge text above a gradient, so the contrast is calculated here.
const MIN_CONTRAST = 4.5;

/** Returns alpha, red, green and blue, each from 0 to 1. */
function parseColor(color) {
  const hex = processColor(color).toString(16).padStart(8, '0');
  return hex.match(/../g).map(byte => parseInt(byte, 16) / 255);
}

function calculateLuminance(color, backdrop = color) {
  const [alpha, ...channels] = parseColor(color);
  const [, ...backdropChannels] = parseColor(backdrop);
  const [red, green, blue] = channels
    .map(
      (channel, index) =>
        alpha * channel + (1 - alpha) * backdropChannels[index],
    )
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Lists the pairs below the minimum, with each surface drawn over each stop of `gradient`. */
function listLowContrastPairs(textColors, surfaces, gradient) {
  return textColors.flatMap(text =>
    surfaces
      .filter(surface =>
        gradient.some(stop => {
          const luminances = [
            calculateLuminance(text),
            calculateLuminance(surface, stop),
          ];
          return (
            (Math.max(...luminances) + 0.05) /
              (Math.min(...luminances) + 0.05) <
            MIN_CONTRAST
          );
        }),
      )
      .map(surface => `${text} on ${surface}`),
  );
}

test.each(Object.entries({lightTheme, darkTheme}))(
  '%s has readable text on every surface',
  (_name, {colors, tones, background}) => {
    const textColors = [
      colors.text,
      colors.secondaryText,
      ...Object.values(tones).map(tone => tone.text),
    ];
    const surfaces = [
      'transparent',
      colors.card,
      colors.sheet,
      colors.footer,
      colors.field,
    ];
    expect(listLowContrastPairs(textColors, surfaces, background)).toEqual([]);
  },
);

test.each(Object.entries({lightTheme, darkTheme}))(
  '%s has readable text on solid buttons',
  (_name, {colors, background}) => {
    expect(
      listLowContrastPairs(
        [colors.onFill],
        [colors.primaryFill, colors.destructiveFill],
        background,
      ),
    ).toEqual([]);
  },
);

test.each(Object.entries({highlightTheme, retiredHighlightTheme}))(
  '%s has readable text across its gradient',
  (_name, {colors, background}) => {
    expect(
      listLowContrastPairs(
        [colors.text, colors.secondaryText],
        ['transparent', colors.field],
        background,
      ),
    ).toEqual([]);
  },
);

test.each(Object.entries({lightTheme, darkTheme, highlightTheme}))(
  '%s has readable text on each tone’s tint',
  (_name, {tones, background}) => {
    expect(
      Object.values(tones).flatMap(({text, tint}) =>
        listLowContrastPairs([text], [tint], background),
      ),
    ).toEqual([]);
  },
);

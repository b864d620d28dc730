import { darkColors, lightColors } from './colors';

const ACCENTS = ['green', 'orange', 'blue', 'violet', 'amber', 'red'];

const parseChannels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);

function blendOver(background, translucentColor) {
  const [red, green, blue, alpha] = parseChannels(translucentColor);
  const backgroundChannels = parseChannels(background);
  return [red, green, blue].map(
    (value, index) => value * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstChannels, secondChannels) {
  const luminances = [firstChannels, secondChannels].map(
    (channels) => getLuminance(channels) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_name, colors) => {
  it.each(ACCENTS)('gives %s text a contrast of 4.5 on the surface and on its tint', (accent) => {
    const text = parseChannels(colors[accent].text);

    expect(getContrastRatio(text, parseChannels(colors.surface))).toBeGreaterThanOrEqual(4.5);
    expect(
      getContrastRatio(text, blendOver(colors.background, colors[accent].tint)),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

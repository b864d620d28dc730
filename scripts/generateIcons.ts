// Renders the launcher and splash images of both apps from assets/source. Needs rsvg-convert.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const APPS = [
  { sourcePath: 'assets/source/binnacle.svg', outputDirectory: 'assets/images' },
  { sourcePath: 'assets/source/binnacle-setup.svg', outputDirectory: 'companion/assets/images' },
];

function renderPng(svg: string, outputPath: string, backgroundColor = 'none') {
  const options = [
    '--width=1024',
    `--background-color=${backgroundColor}`,
    `--output=${outputPath}`,
  ];
  execFileSync('rsvg-convert', options, { input: svg });
}

for (const { sourcePath, outputDirectory } of APPS) {
  const svg = readFileSync(sourcePath, 'utf8');
  // An adaptive icon is a 108 dp canvas, of which launchers show the central 72 dp.
  const croppedSvg = svg.replace('viewBox="0 0 108 108"', 'viewBox="18 18 72 72"');
  const monochromeSvg = svg.replaceAll(/#[0-9A-F]{6}/g, '#FFF');

  renderPng(svg, `${outputDirectory}/adaptive-icon.png`);
  renderPng(monochromeSvg, `${outputDirectory}/monochrome-icon.png`);
  renderPng(croppedSvg, `${outputDirectory}/icon.png`, '#000');
  renderPng(croppedSvg, `${outputDirectory}/splash-icon.png`);
}

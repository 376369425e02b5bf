// Renders the app icons and launch images of both platforms from src/assets/icon.svg.
const {Buffer} = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');
const {PROJECT_ROOT} = require('./project');

const ICON_SOURCE = fs.readFileSync(
  path.join(PROJECT_ROOT, 'src/assets/icon.svg'),
  'utf8',
);
const ANDROID_RESOURCES = path.join(PROJECT_ROOT, 'android/app/src/main/res');
const IOS_ASSET_CATALOG = path.join(
  PROJECT_ROOT,
  'ios/Strikebook/Images.xcassets',
);

/** Side of the source's viewBox; the unit of `margin` and `cornerRadius`. */
const SOURCE_SIZE = 1024;
const COLOR_LAYERS = ['background', 'foreground'];
const ROUNDED_ICON = {layers: COLOR_LAYERS, cornerRadius: 230};
/** In dp and pt. LaunchScreen.storyboard declares the same size. */
const LAUNCH_ICON_SIZE = 120;

const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
/** The margin keeps the foreground within the 66 dp safe zone of a 108 dp layer. */
const ADAPTIVE_LAYER = {size: 108, margin: 320};
/** API 24 and 25 apply no mask, so these images carry their own shape. */
const LEGACY_ICON = {...ROUNDED_ICON, size: 48, margin: 48};
const ANDROID_IMAGES = {
  'mipmap/ic_launcher': LEGACY_ICON,
  'mipmap/ic_launcher_round': {...LEGACY_ICON, cornerRadius: SOURCE_SIZE / 2},
  'mipmap/ic_launcher_background': {...ADAPTIVE_LAYER, layers: ['background']},
  'mipmap/ic_launcher_foreground': {...ADAPTIVE_LAYER, layers: ['foreground']},
  'mipmap/ic_launcher_monochrome': {...ADAPTIVE_LAYER, layers: ['monochrome']},
  'drawable/launch_icon': {...ROUNDED_ICON, size: LAUNCH_ICON_SIZE},
};

const IOS_ICON_SLOTS = [
  {idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3]},
  {idiom: 'ipad', sizes: [20, 29, 40, 76], scales: [1, 2]},
  {idiom: 'ipad', sizes: [83.5], scales: [2]},
  {idiom: 'ios-marketing', sizes: [1024], scales: [1]},
];

/** Returns an SVG of `size` × `scale` pixels that stacks the source elements whose ids are `layers`. */
function composeSvg({layers, size, scale, margin = 0, cornerRadius = 0}) {
  const pixelSize = size * scale;
  const viewBoxSize = SOURCE_SIZE + 2 * margin;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}">
      <defs>${ICON_SOURCE}</defs>
      <clipPath id="outline">
        <rect width="${SOURCE_SIZE}" height="${SOURCE_SIZE}" rx="${cornerRadius}"/>
      </clipPath>
      <g clip-path="${cornerRadius > 0 ? 'url(#outline)' : 'none'}">
        ${layers.map(id => `<use href="#${id}"/>`).join('')}
      </g>
    </svg>`;
}

async function writePng(filePath, {hasAlpha = true, ...svgOptions}) {
  const image = sharp(Buffer.from(composeSvg(svgOptions)));
  if (!hasAlpha) {
    image.removeAlpha();
  }
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  await image
    .png({compressionLevel: 9, adaptiveFiltering: true})
    .toFile(filePath);
}

async function writeAndroidImages() {
  for (const [resource, options] of Object.entries(ANDROID_IMAGES)) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      const directory = path.join(ANDROID_RESOURCES, `${type}-${density}`);
      await writePng(path.join(directory, `${name}.png`), {...options, scale});
    }
  }
}

function writeAssetContents(directory, images) {
  const contents = {images, info: {author: 'xcode', version: 1}};
  fs.writeFileSync(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function writeIosAppIcon() {
  const directory = path.join(IOS_ASSET_CATALOG, 'AppIcon.appiconset');
  const images = [];
  for (const {idiom, sizes, scales} of IOS_ICON_SLOTS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `AppIcon-${size}@${scale}x.png`;
        // App Store Connect rejects an icon that has an alpha channel.
        await writePng(path.join(directory, filename), {
          layers: COLOR_LAYERS,
          size,
          scale,
          hasAlpha: false,
        });
        images.push({
          filename,
          idiom,
          scale: `${scale}x`,
          size: `${size}x${size}`,
        });
      }
    }
  }
  writeAssetContents(directory, images);
}

async function writeIosLaunchIcon() {
  const directory = path.join(IOS_ASSET_CATALOG, 'LaunchIcon.imageset');
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `LaunchIcon@${scale}x.png`;
    await writePng(path.join(directory, filename), {
      ...ROUNDED_ICON,
      size: LAUNCH_ICON_SIZE,
      scale,
    });
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  writeAssetContents(directory, images);
}

async function generateIcons() {
  await writeAndroidImages();
  await writeIosAppIcon();
  await writeIosLaunchIcon();
}

generateIcons();

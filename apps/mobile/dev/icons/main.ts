import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { formatLogoSvg, formatLogoVectorDrawable } from './logo.ts';

const ASSET_CATALOG_DIRECTORY = 'ios/PrivateShop/Images.xcassets';
const ANDROID_DRAWABLE_PATH = 'android/app/src/main/res/drawable/ic_launcher_foreground.xml';
const APP_ICON_SIZE_PIXELS = 1024;
const LAUNCH_LOGO_SIZE_POINTS = 120;
const PNG_COLOR_TYPE_RGB = 2;

const BRAND_STYLE = { background: '#0C3B30', colors: { primary: '#7BE8C2', secondary: '#F5F5F1' } };

const APP_ICON_STYLE_BY_APPEARANCE = {
  light: BRAND_STYLE,
  dark: { ...BRAND_STYLE, background: '#0E1211' },
  tinted: { background: '#000000', colors: { primary: '#C8C8C8', secondary: '#FFFFFF' } },
};

function renderPng(svg: string, sizePixels: number): Buffer {
  return new Resvg(svg, { fitTo: { mode: 'width', value: sizePixels } }).render().asPng();
}

/** The App Store rejects an icon that has an alpha channel. */
function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });
}

for (const [appearance, style] of Object.entries(APP_ICON_STYLE_BY_APPEARANCE)) {
  writeFileSync(
    `${ASSET_CATALOG_DIRECTORY}/AppIcon.appiconset/${appearance}.png`,
    removeAlphaChannel(renderPng(formatLogoSvg(style), APP_ICON_SIZE_PIXELS)),
  );
}

for (const scale of [2, 3]) {
  writeFileSync(
    `${ASSET_CATALOG_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderPng(formatLogoSvg({ ...BRAND_STYLE, cornerRadius: 23 }), LAUNCH_LOGO_SIZE_POINTS * scale),
  );
}

writeFileSync(ANDROID_DRAWABLE_PATH, formatLogoVectorDrawable(BRAND_STYLE.colors));

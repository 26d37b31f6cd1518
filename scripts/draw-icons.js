// Draws the icons of the Android and iOS apps from app/web/mark.svg. Run it after changing the mark.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import sharp from 'sharp';
import {ROOT} from './lib/run.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/OfficeReception/Images.xcassets/AppIcon.appiconset';

const mark = await readFile(join(ROOT, 'app/web/mark.svg'), 'utf8');
const [, ground] = mark.match(/<rect [^>]*fill="(.+?)"/);
const shapes = [...mark.matchAll(/<path d="(.+?)" fill="(.+?)"/g)];

async function save(path, content) {
  const file = join(ROOT, 'app', path);
  await mkdir(dirname(file), {recursive: true});
  await writeFile(file, await content);
}

const draw = (svg, size) =>
  sharp(
    Buffer.from(svg.replace('<svg', `<svg width="${size}" height="${size}"`)),
  ).png();

// iOS cuts the icon to its own shape, so it is opaque and has room to spare.
const square = (size) =>
  draw(mark.replace('0 0 48 48', '-3 -3 54 54'), size)
    .flatten({background: ground})
    .toBuffer();

function vectorDrawable({size, margin}) {
  const paths = shapes.map(
    ([, path, fill]) =>
      `        <path android:fillColor="${fill}" android:pathData="${path}" />`,
  );
  const side = 48 + 2 * margin;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`;
}

await Promise.all([
  save(`${IOS}/icon.png`, square(1024)),
  save(`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, draw(mark, 192).toBuffer()),
  save(
    `${ANDROID}/drawable/ic_launcher_mark.xml`,
    vectorDrawable({size: 108, margin: 16}),
  ),
  save(
    `${ANDROID}/drawable/ic_notification.xml`,
    vectorDrawable({size: 24, margin: -6}),
  ),
]);

import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import subsetFont from 'subset-font';
import type {HtmlTagDescriptor, Plugin} from 'vite';

const PACKAGE = '@react-native-vector-icons/material-design-icons';
const {resolve} = createRequire(import.meta.url);
const FONT = resolve(`${PACKAGE}/fonts/MaterialDesignIcons.ttf`);
const GLYPH_MAP = resolve(`${PACKAGE}/glyphmaps/MaterialDesignIcons.json`);

type Glyphs = Record<string, number>;

/** The icons whose names stand as string literals in the source. */
function glyphsNamedIn(folder: string): Glyphs {
  const literals = new Set(
    readdirSync(folder, {recursive: true, encoding: 'utf8'})
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap(
        (file) =>
          readFileSync(join(folder, file), 'utf8').match(
            /(?<=['"])[a-z0-9-]+(?=['"])/g,
          ) ?? [],
      ),
  );
  const all: Glyphs = JSON.parse(readFileSync(GLYPH_MAP, 'utf8'));
  return Object.fromEntries(
    Object.entries(all).filter(([name]) => literals.has(name)),
  );
}

const fontFace = (url: string): HtmlTagDescriptor => ({
  tag: 'style',
  injectTo: 'head',
  children: `@font-face{font-family:MaterialDesignIcons;font-display:block;src:url(${url})}`,
});

/** Ships only the icons in use: the whole font is larger than the app. */
export function iconFont(sourceFolder: string): Plugin[] {
  let glyphs: Glyphs;
  let font: string;
  return [
    {
      name: 'icon-font:whole',
      apply: 'serve',
      transformIndexHtml: () => [fontFace(`/@fs${FONT}`)],
    },
    {
      name: 'icon-font:subset',
      apply: 'build',
      enforce: 'pre',
      async buildStart() {
        glyphs = glyphsNamedIn(sourceFolder);
        const source = await subsetFont(
          readFileSync(FONT),
          String.fromCodePoint(...Object.values(glyphs)),
          {targetFormat: 'woff2'},
        );
        font = this.getFileName(
          this.emitFile({type: 'asset', name: 'icons.woff2', source}),
        );
      },
      load: (id) => (join(id) === GLYPH_MAP ? JSON.stringify(glyphs) : null),
      transformIndexHtml: () => [
        fontFace(`/${font}`),
        {
          tag: 'link',
          injectTo: 'head',
          attrs: {
            rel: 'preload',
            as: 'font',
            href: `/${font}`,
            crossorigin: true,
          },
        },
      ],
    },
  ];
}

const fontFiles = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Names each font after its file, as a phone does. */
export function registerFonts() {
  for (const [path, url] of Object.entries(fontFiles)) {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    document.fonts.add(new FontFace(family, `url(${url})`));
  }
}

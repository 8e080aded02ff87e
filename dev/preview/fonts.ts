import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const appFontUrls = import.meta.glob<string>(
  '../../app/assets/fonts/*.{otf,ttf}',
  { eager: true, query: '?url', import: 'default' },
);

/** Registers each font under its file name, which is its `fontFamily` on a phone. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    [ioniconsUrl, ...Object.values(appFontUrls)].map(async url => {
      const fontFamily = url.replace(/^.*\/|\.\w+$/g, '');
      document.fonts.add(
        await new FontFace(fontFamily, `url("${url}")`).load(),
      );
    }),
  );
}

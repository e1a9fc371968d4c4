import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

/** The first family after Apple's in the font stack that react-native-web uses for system text. */
const SYSTEM_FONT_FAMILY = 'Segoe UI';
const JAPANESE_UNICODE_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF';

const FONT_STYLES = [
  { weight: '400', interStyle: 'Regular', notoStyle: 'Regular' },
  { weight: '500', interStyle: 'Medium', notoStyle: 'Regular' },
  { weight: '600', interStyle: 'SemiBold', notoStyle: 'Bold' },
  { weight: '700', interStyle: 'Bold', notoStyle: 'Bold' },
];

/** Loads the icon font, and maps system text to Inter and Noto Sans CJK JP where they are installed. */
export async function loadFonts(): Promise<void> {
  for (const { weight, interStyle, notoStyle } of FONT_STYLES) {
    document.fonts.add(new FontFace(SYSTEM_FONT_FAMILY, `local(Inter-${interStyle})`, { weight }));
    document.fonts.add(
      new FontFace(SYSTEM_FONT_FAMILY, `local(NotoSansCJKjp-${notoStyle})`, {
        weight,
        unicodeRange: JAPANESE_UNICODE_RANGE,
      }),
    );
  }
  await loadAsync({ MaterialDesignIcons: iconFont });
}

import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import monoFont from '../../../assets/fonts/IBMPlexMono-Regular.ttf';
import monoBoldFont from '../../../assets/fonts/IBMPlexMono-SemiBold.ttf';
import regularFont from '../../../assets/fonts/IBMPlexSans-Regular.ttf';
import boldFont from '../../../assets/fonts/IBMPlexSans-SemiBold.ttf';
import { FONTS } from '../../utils/theme';

const FONT_ASSETS = {
  ...Feather.font,
  [FONTS.regular]: regularFont,
  [FONTS.bold]: boldFont,
  [FONTS.mono]: monoFont,
  [FONTS.monoBold]: monoBoldFont,
};

void preventAutoHideAsync();

/** Keeps the splash screen up until text can be drawn in its own typeface. */
export function FontLoader({ children }: PropsWithChildren) {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  const isSettled = isLoaded || error !== null;
  useEffect(() => {
    if (isSettled) void hideAsync();
  }, [isSettled]);
  return isSettled ? children : null;
}

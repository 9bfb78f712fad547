import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** A PNG of this size is under the server's upload limit even if it does not compress. */
const MAX_LOGO_SIZE_PX = 512;

/** Opens the photo library and returns the shrunk picture as an upload, or `null` if cancelled. */
export async function pickLogo(): Promise<FormData | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const photo = assets?.[0];
  if (!photo) return null;

  const longerSide = photo.width >= photo.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(photo.uri)
    .resize({ [longerSide]: Math.min(photo[longerSide], MAX_LOGO_SIZE_PX) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });

  const formData = new FormData();
  const file = Platform.OS === 'web' ? await (await fetch(uri)).blob() : new File(uri);
  formData.append('file', file);
  return formData;
}

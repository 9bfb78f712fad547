import type * as CountryCoder from '@rapideditor/country-coder';
import type { Coordinates } from '@troyline/domain/distance';
import { isRegionCode } from '@troyline/domain/regions';
import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 15_000;

export interface Position extends Coordinates {
  /** The radius of uncertainty. It is kilometres if the user allows only an approximate location. */
  accuracyMeters: number | null;
}

/** Resolves to `null` if permission is missing or the phone cannot find its position in time. */
export async function findPosition({
  mayPrompt,
}: {
  mayPrompt: boolean;
}): Promise<Position | null> {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = mayPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return null;

    const position = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: mayPrompt,
      }),
      new Promise<null>(
        (resolve) => (timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
      ),
    ]);
    if (!position) return null;
    const { latitude, longitude, accuracy } = position.coords;
    return { lat: latitude, lng: longitude, accuracyMeters: accuracy };
  } catch {
    return null;
  } finally {
    clearTimeout(timeout);
  }
}

/** Looks the position up in bundled borders, so it never leaves the phone. */
export function findRegionAt({ lat, lng }: Coordinates): string | null {
  // The module indexes every border when it is evaluated, which an import would do at launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { iso1A2Code } = require('@rapideditor/country-coder') as typeof CountryCoder;
  const region = iso1A2Code([lng, lat]);
  return region && isRegionCode(region) ? region : null;
}

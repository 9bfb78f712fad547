import type { Coordinates } from '@troyline/domain/distance';
import { z } from 'zod';

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

/** What the app sends to the map page, as JSON. */
export interface MapState {
  pins: MapPin[];
  /** The country to show while there are no pins. */
  region: string;
  /** A tap on the map reports its position, and the view stays where the user put it. */
  isPicking: boolean;
  colors: Record<'sea' | 'land' | 'border' | 'text' | 'pin' | 'onPin', string>;
}

/** What the map page sends to the app, as JSON. */
export const mapEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pinPress'), id: z.string() }),
  z.object({ type: z.literal('groupPress'), ids: z.array(z.string()) }),
  z.object({ type: z.literal('mapPress'), lat: z.number(), lng: z.number() }),
]);

export type MapEvent = z.infer<typeof mapEventSchema>;

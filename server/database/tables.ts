/** Column names are camelCase here and snake_case in PostgreSQL. */
import type { MonolithType } from '@troyline/domain/api/catalog';
import type { ContactRequestStatus } from '@troyline/domain/api/contactRequests';
import type { Day, Timestamp } from '@troyline/domain/days';
import type { DecimalString } from '@troyline/domain/decimal';
import type { Metal } from '@troyline/domain/metals';
import type { ItemMergeState } from '@troyline/domain/priceLists/mergeItem';
import type { SubscriptionStatus } from '@troyline/domain/subscription';
import type { Assay, Deductions } from '@troyline/domain/value';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

type TimestampColumn = ColumnType<Timestamp, Timestamp | Date, Timestamp | Date>;

export interface CatalystTable extends Assay {
  id: string;
  /** The operator's own reference number. */
  ref: string | null;
  code: string;
  serialAliases: string[];
  brand: string;
  carModels: string[];
  manufacturer: string;
  monolithType: MonolithType | null;
  bodyMetal: string;
  photoIds: Generated<string[]>;
  /** The code, then each alias, as normalized groups separated by one space. */
  searchCodes: string[];
  /** The result of `toVehicleKey`. */
  vehicleWords: string;
  vehicleId: GeneratedAlways<string>;
  updatedAt: TimestampColumn;
  /** When the weight or a metal content last changed. */
  contentRevisedAt: TimestampColumn | null;
  removedAt: TimestampColumn | null;
}

export interface Tables {
  catalysts: CatalystTable;
  media: {
    id: string;
    /** `null` for the operator's catalog photos. */
    uploaderId: string | null;
    image: Buffer;
    thumbnail: Buffer;
    createdAt: TimestampColumn;
  };
  metalQuotes: {
    metal: Metal;
    quotedAt: TimestampColumn;
    isFromFeed: boolean;
    usdPerOz: DecimalString;
  };
  fxRates: { currency: string; asOf: TimestampColumn; isFromFeed: boolean; perUsd: DecimalString };
  deductionSettings: Deductions & { regionCode: string };
  valueSnapshots: { catalystId: string; day: Day; netUsd: DecimalString; takenAt: TimestampColumn };
  feedState: { lastAttemptAt: TimestampColumn | null; lastSuccessAt: TimestampColumn | null };
  incidents: {
    key: string;
    message: string;
    openedAt: TimestampColumn;
    isLogged: Generated<boolean>;
    mailedAt: TimestampColumn | null;
  };
  users: {
    id: string;
    authSubject: string;
    phone: string;
    regionCode: string;
    currency: string;
    createdAt: TimestampColumn;
  };
  sessions: {
    id: string;
    userId: string;
    refreshTokenHash: string;
    previousTokenHash: string | null;
    expiresAt: TimestampColumn;
  };
  signInCodes: {
    id: string;
    sequence: GeneratedAlways<string>;
    phoneHash: string;
    addressHash: string;
    /** `null` once the code has been used. */
    codeHash: string | null;
    isSent: boolean;
    requestedAt: TimestampColumn;
    missedAt: Generated<Date[]>;
  };
  priceLists: {
    id: string;
    ownerId: string;
    title: string;
    titleUpdatedAt: TimestampColumn;
    shareToken: string | null;
    sharedAt: TimestampColumn | null;
    isDeleted: boolean;
    revision: number;
    createdAt: TimestampColumn;
    updatedAt: TimestampColumn;
  };
  priceListItems: {
    listId: string;
    id: string;
    sequence: GeneratedAlways<string>;
    catalystId: string | null;
    quantity: number;
    markdownPct: DecimalString;
    updatedAt: TimestampColumn;
    mergeState: ItemMergeState | null;
    /** The list's revision when the item last changed. */
    revision: Generated<number>;
    /** The list's revision when the item got its catalyst. */
    addedInRevision: Generated<number>;
  };
  clampedEdits: {
    userId: string;
    targetId: string;
    claimedAt: TimestampColumn;
    effectiveAt: TimestampColumn;
  };
  buyerProfiles: {
    id: string;
    ownerId: string;
    companyName: string;
    sortName: string;
    regionCode: string;
    address: string;
    lat: number;
    lng: number;
    phone: string;
    website: string | null;
    discountPct: DecimalString;
    description: string;
    logoId: string | null;
    pageSlug: string;
    subscriptionStatus: SubscriptionStatus;
    subscriptionExpiresAt: TimestampColumn | null;
    subscriptionListedUntil: TimestampColumn | null;
  };
  contactRequests: {
    id: string;
    fromUserId: string;
    buyerId: string;
    catalystId: string | null;
    quantity: number;
    note: string;
    status: ContactRequestStatus;
    createdAt: TimestampColumn;
  };
}

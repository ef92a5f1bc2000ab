import { v5 as nameBasedUuid } from 'uuid';

// Part of the stored format: changing it would make phones post everything twice.
const NAMESPACE = '6f1d2c0e-8b5a-4c37-9e42-7a3b1d5f9c60';

/** The same id on every phone for a record that belongs to others, e.g. `derivedId('booking_item', bookingId, dishId)`. */
export const derivedId = (table, ...owners) => nameBasedUuid([table, ...owners].join('/'), NAMESPACE);

/**
 * A hybrid logical clock value: `<logical time>-<device ID>`. The time is base 36 at a fixed width,
 * so versions compare as strings and the device ID breaks ties.
 */
export type Version = string;

export type FieldVersions = Record<string, Version>;

const TIME_RADIX = 36;
const TIME_WIDTH = 9;

/** The first digit is below "z", so a clock that observes the version cannot overflow its width. */
export const VERSION_PATTERN = /^[0-9a-y][0-9a-z]{8}-[\w-]{1,64}$/;

export function formatVersion(logicalTime: number, deviceId: string): Version {
  return `${logicalTime.toString(TIME_RADIX).padStart(TIME_WIDTH, '0')}-${deviceId}`;
}

/** Returns a version of time 0, which every edit exceeds. Such versions keep their order. */
export function toBaseVersion(version: Version): Version {
  return formatVersion(0, version);
}

/** Returns the logical time: epoch milliseconds, never below a time that its device had seen. */
export function getVersionTime(version: Version): number {
  return parseInt(version.slice(0, TIME_WIDTH), TIME_RADIX);
}

/** Returns the empty string, which is below every version, if versions is empty. */
export function getMaxVersion(versions: readonly Version[]): Version {
  return versions.reduce(
    (maxVersion, version) => (version > maxVersion ? version : maxVersion),
    '',
  );
}

/** Parses a record's `updated_at` column. */
export function parseFieldVersions(updatedAt: string): FieldVersions {
  return JSON.parse(updatedAt);
}

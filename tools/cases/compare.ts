const DEFAULT_TOLERANCE = 0.005;
const DECIMAL = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Core returns figures as numbers, decimal strings or big.js values. */
function asNumber(value) {
  if (typeof value === 'number') return value;
  if (value === null || Array.isArray(value)) return NaN;
  return DECIMAL.test(String(value)) ? Number(value) : NaN;
}

const leadingLists = new WeakSet();

/** Marks a result list of which a case gives only the first items. */
export function leading(list) {
  leadingLists.add(list);
  return list;
}

function lengthMatches(expected, actual) {
  if (!Array.isArray(actual)) return false;
  return leadingLists.has(actual)
    ? actual.length >= expected.length
    : actual.length === expected.length;
}

/** The paths at which `actual` differs from `expected`. Keys that `expected` lacks are ignored. */
export function differences(expected, actual, tolerance = DEFAULT_TOLERANCE, path = 'result') {
  if (typeof expected === 'number') {
    // Rounded, so that binary noise cannot fail a difference of exactly the tolerance.
    return Number(Math.abs(asNumber(actual) - expected).toFixed(9)) <= tolerance ? [] : [path];
  }
  if (expected === null || typeof expected !== 'object') return expected === actual ? [] : [path];
  if (actual === null || typeof actual !== 'object') return [path];
  if (Array.isArray(expected) && !lengthMatches(expected, actual)) {
    return [`${path}.length`];
  }
  return Object.entries(expected).flatMap(([key, value]) =>
    differences(value, actual[key], tolerance, `${path}.${key}`),
  );
}

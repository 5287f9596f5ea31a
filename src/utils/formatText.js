/** Formats a count with its regular English noun: "1 shock", "3 shocks". */
export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalizeText = text =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the non-empty `parts`. */
export const joinParts = (parts, separator) =>
  parts.filter(Boolean).join(separator);

/** Formats `value`, or returns a dash when it is null. */
export const formatOptional = (value, formatValue = String) =>
  value === null ? '–' : formatValue(value);

export const formatPercent = percent => `${percent}%`;

/** Shortens `text` to `maxLength` code points, so that no surrogate pair is cut. */
export const truncateText = (text, maxLength) => {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength
    ? text
    : `${codePoints.slice(0, maxLength - 1).join('')}…`;
};

const numberFormat = new Intl.NumberFormat("en-US");

export const formatNumber = (number) => numberFormat.format(number);

/** For example "1 name" or "5,000 names". */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** For example "Ana, Ben and 28 more". */
export function firstFew(texts, most) {
  const shown = texts.slice(0, most).join(", ");
  if (texts.length <= most) return shown;
  return `${shown} and ${formatNumber(texts.length - most)} more`;
}

export function leftLabel({ left, total }) {
  return `${formatNumber(left)} / ${formatNumber(total)} left`;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "4:07" under an hour, then "1:04:07". */
export function stopwatchText(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  const minutes = Math.floor(seconds / 60) % 60;
  const hours = Math.floor(seconds / 3600);
  const lead = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

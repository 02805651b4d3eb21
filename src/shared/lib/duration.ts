function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "4:12" or "1:04:12". A negative or non-finite `durationSec` gives "0:00". */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Number.isFinite(durationSec) ? Math.max(0, Math.floor(durationSec)) : 0;
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

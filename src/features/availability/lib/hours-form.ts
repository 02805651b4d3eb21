import { array, boolean, number, object, string, type InferType } from 'yup';

import type { ScheduleRowInput } from '@/src/api/schedule';

import { isAllDay, MIDNIGHT, type Hours } from './hours';

export const OFFICE_HOURS: Hours = { start: '09:00', end: '17:00', state: 'online' };

export const hoursSchema = object({
  days: array(number().required()).required().min(1, 'Choose at least one day'),
  state: string<Hours['state']>().required(),
  isAllDay: boolean().required(),
  start: string().required(),
  end: string().required(),
  replacesOtherHours: boolean().required(),
});

export type HoursValues = InferType<typeof hoursSchema>;

export function getDefaultValues(days: number[], hours: Hours = OFFICE_HOURS): HoursValues {
  const { start, end } = isAllDay(hours) ? OFFICE_HOURS : hours;
  return {
    days,
    state: hours.state,
    isAllDay: isAllDay(hours),
    start,
    end,
    replacesOtherHours: false,
  };
}

export function getHours(values: HoursValues): Hours {
  const { start, end, state } = values;
  return values.isAllDay ? { start: MIDNIGHT, end: MIDNIGHT, state } : { start, end, state };
}

function hasSameHours(first: Hours, second: Hours): boolean {
  return first.start === second.start && first.end === second.end && first.state === second.state;
}

/** Compares by value, because each save gives the rows new ids. */
export function removeRow(rows: ScheduleRowInput[], removed: ScheduleRowInput): ScheduleRowInput[] {
  return rows.filter((row) => row.day !== removed.day || !hasSameHours(row, removed));
}

/** Returns the rows on the chosen days that have neither the new hours nor those of `editedRow`. */
export function listOtherRows(
  rows: ScheduleRowInput[],
  values: HoursValues,
  editedRow?: ScheduleRowInput,
): ScheduleRowInput[] {
  return rows.filter(
    (row) =>
      values.days.includes(row.day) &&
      !hasSameHours(row, getHours(values)) &&
      !(editedRow && hasSameHours(row, editedRow)),
  );
}

/** Returns the schedule with `values` on each chosen day, in place of `editedRow` and its copies. */
export function applyHours(
  rows: ScheduleRowInput[],
  values: HoursValues,
  editedRow?: ScheduleRowInput,
): ScheduleRowInput[] {
  const remainingRows = editedRow ? removeRow(rows, editedRow) : rows;
  return [
    ...remainingRows.filter((row) => !values.days.includes(row.day)),
    ...(values.replacesOtherHours ? [] : listOtherRows(rows, values, editedRow)),
    ...values.days.map((day) => ({ day, ...getHours(values) })),
  ];
}

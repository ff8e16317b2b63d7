import fc from 'fast-check';
import { toWeeks } from '@/features/plan/plan';
import {
  countJoined,
  moveWeeks,
  pulledSlots,
  redatedSlots,
  shiftedSlots,
  slotsOf,
} from '@/features/plan/schedule';
import { bundledCalendar } from '@/features/schoolYear/calendar';
import { buildWeeks, CALENDAR, expectValidSchedule, pluck, PREVIOUS_CALENDAR, SLOTS } from './support';

const shiftWeeks = (weeks, weekNo) => toWeeks(moveWeeks(weeks, shiftedSlots(weeks, weekNo, CALENDAR)));
const redateWeeks = (weeks, from, to) => toWeeks(moveWeeks(weeks, redatedSlots(weeks, from, to)));
const findStartDate = (weeks, topic) =>
  weeks.find((week) => week.topic.split(' · ').includes(topic)).startDate;
const addBreak = ({ startDate, endDate }) => ({
  ...CALENDAR,
  breaks: [...CALENDAR.breaks, { start: startDate, end: endDate }],
});

const weeksArbitrary = fc
  .tuple(
    fc.oneof(fc.subarray(SLOTS, { minLength: 1 }), fc.subarray(SLOTS, { minLength: 33 })),
    fc.array(fc.nat(3), { minLength: SLOTS.length, maxLength: SLOTS.length }),
  )
  .map(([slots, outcomeCounts]) =>
    buildWeeks(slots, (weekNo) =>
      ['A', 'B', 'C'].slice(0, outcomeCounts[weekNo - 1]).map((prefix) => `${prefix}.${weekNo}`),
    ),
  );

function expectSameContentInCalendar(actual, original, calendar) {
  const listContent = (weeks) => ({
    topics: weeks.flatMap((week) => week.topic.split(' · ')),
    outcomes: weeks.flatMap((week) => week.outcomes.map(({ id, outcomeCode }) => [id, outcomeCode])),
  });
  expect(listContent(actual)).toEqual(listContent(original));
  expect(pluck(slotsOf(calendar), 'startDate')).toEqual(expect.arrayContaining(pluck(actual, 'startDate')));
  expectValidSchedule(actual);
}

describe('shifting', () => {
  test('skips a break', () => {
    expect(findStartDate(shiftWeeks(buildWeeks(), 9), 'Topic 9')).toBe('2026-11-23');
  });

  test('joins the week that no longer fits to the last week', () => {
    expect(shiftWeeks(buildWeeks(), 9).at(-1)).toMatchObject({ weekNo: 37, topic: 'Topic 36 · Topic 37' });
  });

  test('lists an outcome once when both joined weeks have it', () => {
    const weeks = buildWeeks(SLOTS.slice(-2), () => ['FB.1']);
    expect(pluck(shiftWeeks(weeks, 36)[0].outcomes, 'outcomeCode')).toEqual(['FB.1']);
  });

  test('keeps earlier weeks and moves every later week forward, unless it is in the last slot', () => {
    fc.assert(
      fc.property(weeksArbitrary, fc.nat(), (weeks, index) => {
        const { weekNo } = weeks[index % weeks.length];
        const shifted = shiftWeeks(weeks, weekNo);
        const directions = weeks.map((week) =>
          findStartDate(shifted, week.topic).localeCompare(week.startDate),
        );
        expect(directions).toEqual(weeks.map((week) => (week.weekNo >= weekNo && week.weekNo < 37 ? 1 : 0)));
      }),
    );
  });

  test('drops nothing, however often it is repeated', () => {
    fc.assert(
      fc.property(weeksArbitrary, fc.array(fc.nat(), { minLength: 1, maxLength: 5 }), (weeks, indexes) => {
        let shifted = weeks;
        for (const index of indexes) shifted = shiftWeeks(shifted, shifted[index % shifted.length].weekNo);
        expectSameContentInCalendar(shifted, weeks, CALENDAR);
      }),
    );
  });
});

describe('moving earlier', () => {
  test('reverses a shift', () => {
    const weeks = buildWeeks(SLOTS.slice(0, 30));
    const shifted = shiftWeeks(weeks, 9);
    expect(toWeeks(moveWeeks(shifted, pulledSlots(shifted, 10, CALENDAR)))).toEqual(weeks);
  });

  test('is unavailable when the previous teaching week is occupied', () => {
    expect(pulledSlots(buildWeeks(), 10, CALENDAR)).toBeUndefined();
  });

  test('drops nothing', () => {
    fc.assert(
      fc.property(weeksArbitrary, (weeks) => {
        const afterGap = weeks.find((week, index) => week.weekNo > index + 1);
        fc.pre(afterGap !== undefined);
        const moved = toWeeks(moveWeeks(weeks, pulledSlots(weeks, afterGap.weekNo, CALENDAR)));
        expectSameContentInCalendar(moved, weeks, CALENDAR);
      }),
    );
  });
});

describe('re-dating', () => {
  test('drops nothing, in another year or a corrected calendar', () => {
    const calendarArbitrary = fc.oneof(
      fc.constantFrom(PREVIOUS_CALENDAR, bundledCalendar('2027-2028')),
      fc.constantFrom(...SLOTS).map(addBreak),
    );
    fc.assert(
      fc.property(weeksArbitrary, calendarArbitrary, (weeks, calendar) => {
        expectSameContentInCalendar(redateWeeks(weeks, CALENDAR, calendar), weeks, calendar);
      }),
    );
  });

  test('changes nothing when the calendar is the same', () => {
    fc.assert(
      fc.property(weeksArbitrary, (weeks) => {
        expect(redateWeeks(weeks, CALENDAR, CALENDAR)).toEqual(weeks);
      }),
    );
  });

  test('counts the week of a 38-week year that does not fit in 37', () => {
    expect(countJoined(redatedSlots(slotsOf(PREVIOUS_CALENDAR), PREVIOUS_CALENDAR, CALENDAR))).toBe(1);
  });

  describe('a plan with a lost week', () => {
    const weeks = shiftWeeks(buildWeeks(SLOTS.slice(0, 30)), 5);

    test('keeps that week empty when a later break is added', () => {
      expect(findStartDate(redateWeeks(weeks, CALENDAR, addBreak(SLOTS[20])), 'Topic 5')).toBe('2026-10-19');
    });

    test('keeps its dates when that week becomes a break', () => {
      expect(pluck(redateWeeks(weeks, CALENDAR, addBreak(SLOTS[4])), 'startDate')).toEqual(
        pluck(weeks, 'startDate'),
      );
    });

    test('closes the gap in a new year', () => {
      expect(redateWeeks(weeks, CALENDAR, bundledCalendar('2027-2028'))[4]).toMatchObject({
        weekNo: 5,
        topic: 'Topic 5',
      });
    });
  });
});

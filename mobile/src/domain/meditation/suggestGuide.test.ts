import { suggestGuide } from './suggestGuide';

it.each([
  ['04:59', 'sleep'],
  ['05:00', 'morning'],
  ['12:00', 'studyBreak'],
  ['20:59', 'studyBreak'],
  ['21:00', 'sleep'],
])('at %s without deadlines suggests %s', (time, expectedGuideId) => {
  expect(suggestGuide([], `2027-03-10T${time}`)).toBe(expectedGuideId);
});

it.each([
  ['exam', '2027-03-10T14:00', 'beforeExam'],
  ['exam', '2027-03-10T09:00', 'morning'],
  ['exam', '2027-03-11T09:00', 'morning'],
  ['assignment', '2027-03-10T14:00', 'morning'],
])('on 10 March at 10:20 with an %s due %s suggests %s', (kind, dueAt, expectedGuideId) => {
  expect(suggestGuide([{ kind, dueAt }], '2027-03-10T10:20')).toBe(expectedGuideId);
});

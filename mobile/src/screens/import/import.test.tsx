import { screen } from '@testing-library/react-native';
import { buildCalendarFile } from '../../../../dev/fixtures/buildImportFiles';
import { readImportFile } from '../../../../dev/fixtures/readImportFile';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import type { FakeDocument } from '../../../../dev/mobile/fakes/files';
import {
  enterText,
  EXPIRED_TRIAL,
  openRoute,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const LECTURE = ['UID:1', 'SUMMARY:Law Lecture', 'DTSTART:20270310T140000', 'DURATION:PT1H'];
const ESSAY = ['UID:2', 'SUMMARY:Essay is due', 'DTSTART:20270312T120000', 'CATEGORIES:History'];

async function chooseFile({ services }: App, document: Partial<FakeDocument>) {
  services.files.setPickedDocument({ name: 'download.txt', text: '', ...document });
  await pressButton(/^Choose (a|another) file$/);
}

async function previewCalendar(app: App, ...events: string[][]) {
  await openRoute('CalendarImport');
  await chooseFile(app, { text: buildCalendarFile(events) });
}

async function confirmImport() {
  await pressButton(/^Import \d+ /);
  await screen.findByRole('button', { name: 'Undo' });
}

describe('calendar import', () => {
  it('fills Today without Plus', async () => {
    await previewCalendar(await renderApp({ account: EXPIRED_TRIAL }), LECTURE);

    await confirmImport();

    expect(await screen.findByRole('button', { name: /^Law Lecture, 14:00/ })).toBeOnTheScreen();
  });

  it('omits an unchecked group and its subject', async () => {
    const app = await renderApp();
    await previewCalendar(app, LECTURE, ESSAY);

    await pressControl('checkbox', /^Essay is due,/);
    await confirmImport();

    expect(await app.readRecords('deadline')).toEqual([]);
    expect(await app.readRecords('subject')).toMatchObject([{ name: 'Law' }]);
  });

  it('uses the kind and subject chosen for a group', async () => {
    const app = await renderApp({ records: [buildTestRecord('subject')] });
    await previewCalendar(app, LECTURE);

    await pressButton(/^Law Lecture,/);
    await pressControl('radio', 'Exam');
    await pressControl('radio', 'Biology');
    await pressButton('Done');
    await confirmImport();

    expect(await app.readRecords('deadline')).toMatchObject([
      { kind: 'exam', subjectId: 'subject' },
    ]);
  });

  it('is undone as a whole', async () => {
    const app = await renderApp();
    await previewCalendar(app, LECTURE, ESSAY);
    await confirmImport();

    await pressButton('Undo');

    expect(await app.readRecords('subject')).toEqual([]);
    expect(await app.readRecords('calendarEvent')).toEqual([]);
    expect(await app.readRecords('deadline')).toEqual([]);
  });

  describe('with an entry that is missing from the new file', () => {
    async function previewWithoutEssay() {
      const app = await renderApp();
      await previewCalendar(app, LECTURE, ESSAY);
      await confirmImport();
      await previewCalendar(app, LECTURE);
      return app;
    }

    it('keeps it by default', async () => {
      const app = await previewWithoutEssay();

      await pressButton('Import 1 entry');

      await screen.findByText('1 entry imported');
      expect(await app.readRecords('deadline')).toHaveLength(1);
    });

    it('removes it once it is checked', async () => {
      const app = await previewWithoutEssay();

      await pressControl('checkbox', /^Remove Essay is due/);
      await pressButton('Import 1 entry');

      await screen.findByText('1 entry imported · 1 removed');
      expect(await app.readRecords('deadline')).toEqual([]);
    });
  });

  describe('after an earlier import', () => {
    async function importLectureAndEssay() {
      const app = await renderApp();
      await previewCalendar(app, LECTURE, ESSAY);
      await confirmImport();
      return app;
    }

    it.each([
      ['calendarEvent', /^Law Lecture,/],
      ['deadline', /^Essay is due,/],
    ])('skips a deleted %s', async (entityType, rowLabel) => {
      const app = await importLectureAndEssay();
      await pressButton(rowLabel);
      await pressButton('Delete');

      await previewCalendar(app, LECTURE, ESSAY);
      await pressButton('Import 1 entry');

      await screen.findByText('1 entry imported');
      expect(await app.readRecords(entityType)).toEqual([]);
    });

    it('unchecks the entries of a deleted subject', async () => {
      const app = await importLectureAndEssay();
      const [{ subjectId }] = await app.readRecords('calendarEvent');
      await openRoute('SubjectEditor', { subjectId });
      await pressButton('Delete');
      await pressButton('Delete subject');

      await previewCalendar(app, LECTURE, ESSAY);

      expect(await screen.findByRole('checkbox', { name: /^Law Lecture,/ })).not.toBeChecked();
    });

    it('restores a deleted entry that is checked', async () => {
      const app = await importLectureAndEssay();
      await pressButton(/^Essay is due,/);
      await pressButton('Delete');
      await previewCalendar(app, LECTURE, ESSAY);

      await pressControl('checkbox', /^Essay is due,/);
      await pressButton('Import 2 entries');

      await screen.findByText('2 entries imported');
      expect(await app.readRecords('deadline')).toHaveLength(1);
      expect(await app.readRecords('importExclusion')).toEqual([]);
    });

    it('checks every entry when that import was undone', async () => {
      const app = await importLectureAndEssay();
      await pressButton('Undo');

      await previewCalendar(app, LECTURE, ESSAY);

      expect(await screen.findByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
    });
  });

  it.each([
    [/^1 event is left out/, ['DTSTART:soon']],
    [/shortened to 200 characters/, ['DTSTART:20270311', `SUMMARY:${'x'.repeat(201)}`]],
    [/time zone “Campus”/, ['DTSTART;TZID=Campus:20270311T100000']],
    [/^Some letters are missing/, ['DTSTART:20270311', 'LOCATION:H\uFFFDrsaal']],
  ])('notes %s in the preview', async (expectedNote, event) => {
    await previewCalendar(await renderApp(), LECTURE, event);

    expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  });

  it.each([
    [/^This file is empty/, { text: '\n' }],
    [/^This file is over 10 MB/, { sizeBytes: 11_000_000 }],
    [/^This calendar has no events/, { text: readImportFile('empty.ics') }],
    [/^The dates or repeat rules/, { text: buildCalendarFile([['DTSTART:soon']]) }],
  ])('rejects a file with %s', async (expectedMessage, document) => {
    await chooseFile(await renderApp({ route: ['CalendarImport'] }), document);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('card import', () => {
  async function pasteIntoDeck(text: string) {
    const app = await renderApp({
      route: ['CardImport', { deckId: 'deck' }],
      records: [buildTestRecord('deck'), buildTestRecord('card', { front: 'chat', back: 'cat' })],
    });
    await pressControl('radio', 'Paste text');
    await enterText('One card on each line', text);
    return app;
  }

  it('names a new deck after the title row', async () => {
    const app = await renderApp({ route: ['CardImport', {}] });
    await chooseFile(app, { text: readImportFile('spreadsheet.csv') });

    await confirmImport();

    expect(await screen.findByRole('heading', { name: 'French week 3' })).toBeOnTheScreen();
  });

  it('skips and counts a card that the deck already has', async () => {
    await pasteIntoDeck('chat,cat\nchien,dog');

    expect(await screen.findByText('1 duplicate is left out.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 card' })).toBeEnabled();
  });

  it('uses the chosen separator', async () => {
    await pasteIntoDeck('un;une,one');

    await pressControl('radio', 'Comma');

    expect(await screen.findByText('un;une')).toBeOnTheScreen();
  });

  it('uses the chosen column', async () => {
    const app = await pasteIntoDeck('chien;noun;dog');

    await pressButton('Back, Column 2');
    await pressControl('radio', /^Column 3/);
    await screen.findByRole('button', { name: 'Back, Column 3' });
    await confirmImport();

    expect(await app.readRecords('card')).toContainEqual(
      expect.objectContaining({ deckId: 'deck', front: 'chien', back: 'dog' }),
    );
  });

  it('asks before pasted text is discarded', async () => {
    await pasteIntoDeck('chien');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('shows the paywall without Plus', async () => {
    await renderApp({ route: ['CardImport', {}], account: EXPIRED_TRIAL });

    expect(await screen.findByRole('button', { name: 'Continue with yearly' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  async function shareExport(label: RegExp) {
    const records = [buildTestRecord('deadline'), buildTestRecord('card')];
    const { services } = await renderApp({ route: ['Settings'], account: EXPIRED_TRIAL, records });
    await pressButton(label);
    return services.files.sharedFiles[0];
  }

  it('shares a calendar file without Plus', async () => {
    expect(await shareExport(/^Timetable and deadlines/)).toEqual({
      name: 'dogear-2027-03-10.ics',
      mimeType: 'text/calendar',
      text: expect.stringContaining('SUMMARY:Genetics'),
    });
  });

  it('shares the account and its records, Plus data included, as JSON', async () => {
    const file = await shareExport(/^All your data/);

    expect(JSON.parse(file?.text ?? '')).toMatchObject({
      version: 1,
      account: { email: 'mia@example.com' },
      records: { deadline: [{ title: 'Genetics' }], card: [{ front: 'chat' }], mood: [] },
    });
  });

  it('reports an empty calendar', async () => {
    await renderApp({ route: ['Settings'] });

    await pressButton(/^Timetable and deadlines/);

    expect(await screen.findByText(/^There are no classes/)).toBeOnTheScreen();
  });
});

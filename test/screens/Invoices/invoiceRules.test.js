import { addPickedFiles } from '../../../src/screens/Invoices/editor/attachmentRules';
import {
  buildDuplicateValues,
  buildEmptyInvoice,
  buildInvoiceBody,
  changeIssueDate,
} from '../../../src/screens/Invoices/editor/invoiceForm';
import { createDateFormatter } from '../../../src/utils/dates';
import { describeInvoice } from '../../../src/utils/invoiceText';
import { OWNER_ACCOUNT } from '../../support/renderWithProviders';

const dates = createDateFormatter(240);
const buildFile = (name, size = 100) => ({
  name,
  size,
  type: 'application/pdf',
});

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T08:00Z'));
});

describe('a list row', () => {
  const sent = {
    number: 'INV-0042',
    state: 'sent',
    recurrence: 'none',
    dueDate: '2027-01-24',
  };
  const template = { number: null, recurrence: 'monthly' };
  const parent = { recurrence: 'monthly', recurrenceCount: 12 };

  test.each([
    [{}, 'INV-0042 · due 24 Jan'],
    [{ dueDate: '2027-01-11' }, 'INV-0042 · due tomorrow'],
    [{ state: 'overdue', dueDate: '2027-01-07' }, 'INV-0042 · 3 days late'],
    [
      { state: 'draft', number: null, dueDate: '2027-01-07' },
      'Invoice · due 7 Jan',
    ],
    [
      { state: 'paid', paidAt: '2027-01-08T21:00:00Z' },
      'INV-0042 · paid 9 Jan',
    ],
    [{ state: 'paid', parent, periodIndex: 1 }, 'INV-0042 · monthly, 2 of 12'],
    [{ ...template, nextIssueDate: '2027-02-10' }, 'Monthly · next 10 Feb'],
    [{ ...template, state: 'void' }, 'Monthly · stopped'],
  ])('with %j reads "%s"', (fields, expected) => {
    expect(describeInvoice({ ...sent, ...fields }, dates)).toBe(expected);
  });
});

test('changing the issue date keeps the payment term', () => {
  const values = { issueDate: '2027-01-10', dueDate: '2027-01-24' };

  expect(changeIssueDate(values, '2027-02-20', dates).dueDate).toBe(
    '2027-03-06',
  );
});

test('a duplicate starts today, without the number of its original', () => {
  const original = {
    ...buildEmptyInvoice(OWNER_ACCOUNT, dates),
    number: 'INV-0042',
    title: 'INV-0042',
    issueDate: '2026-12-01',
    dueDate: '2026-12-08',
  };

  expect(buildDuplicateValues(original, dates)).toMatchObject({
    title: '',
    issueDate: '2027-01-10',
    dueDate: '2027-01-17',
  });
});

test('a request lists only the attachments that the server has', () => {
  const { attachments } = addPickedFiles(
    [{ id: 'stored' }],
    [buildFile('new.pdf')],
  );
  const values = { ...buildEmptyInvoice(OWNER_ACCOUNT, dates), attachments };

  expect(buildInvoiceBody(values).attachmentIds).toEqual(['stored']);
});

test('a sixth file is refused by name and the first five stay', () => {
  const files = [1, 2, 3, 4, 5, 6].map(index => buildFile(`${index}.pdf`));

  const { attachments, refusals } = addPickedFiles([], files);

  expect(attachments).toHaveLength(5);
  expect(refusals).toEqual([
    "6.pdf wasn't added. An invoice can have up to 5 attachments.",
  ]);
});

test('a file over 10 MB is refused by name', () => {
  const file = buildFile('scan.pdf', 10 * 1024 * 1024 + 1);

  expect(addPickedFiles([], [file])).toEqual({
    attachments: [],
    refusals: ["scan.pdf wasn't added. An attachment can be up to 10 MB."],
  });
});
